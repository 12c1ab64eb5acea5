import type { Milestone } from "@machiayumi/contract";
import type { SampleTown } from "./sample-town.ts";

export function sampleMilestones({ picture }: SampleTown): Milestone[] {
  return [
    {
      id: "m1",
      thresholdSteps: 3_000,
      imageUrl: picture("lighthouse"),
      title: "潮凪岬灯台",
      titleEn: "Cape Shionagi Lighthouse",
      caption:
        "潮凪めぐりは、岬の白い灯台から始まります。石炭船の船乗りたちは、この光が見えると、上陸にそなえてひげをそったそうです。",
      captionEn:
        "Your tour begins at the white lighthouse on the cape. Sailors on the coal ships are said to have taken its first glimmer as their cue to shave for shore.",
    },
    {
      id: "m2",
      thresholdSteps: 10_000,
      imageUrl: picture("castle-park"),
      title: "城址公園の桜",
      titleEn: "Cherry Blossom at the Castle Park",
      caption:
        "天守はもうありませんが、石垣と隅櫓が今もお堀に影を映します。桜は、炭鉱で働く人たちが、子どもの生まれた記念に一本ずつ植えたものです。",
      captionEn:
        "The keep is long gone, but the stone walls and one corner turret still look down into the moat. Mining families planted the cherry trees, one for each child born.",
    },
    {
      id: "m3",
      thresholdSteps: 30_000,
      imageUrl: picture("headframe"),
      title: "夕映えの第一竪坑櫓",
      titleEn: "No. 1 Headframe at Sundown",
      caption:
        "てっぺんの滑車が回るたび、人を地の底へ送り、石炭を地上へ引き上げました。坑口で交わされた「ご安全に」は、今もまちのあいさつです。",
      captionEn:
        "Every turn of the great wheels sent miners down or brought coal up. Their pithead greeting, “Go-anzen ni” (“Stay safe”), is still heard around town.",
    },
    {
      id: "m4",
      thresholdSteps: 60_000,
      imageUrl: picture("brick-bridge"),
      title: "紅葉の潮凪川煉瓦橋",
      titleEn: "The Brick Bridge in Autumn",
      caption:
        "石炭を港へ運ぶために架けられた三連アーチの橋を、列車が渡っていたころの眺めです。風のない朝には、今もアーチが川面に映って三つの輪になります。",
      captionEn:
        "Built to carry coal to the port, the bridge is seen here in the days when trains crossed it. On a windless morning, the arches and their reflections still close into three rings.",
    },
    {
      id: "m5",
      thresholdSteps: 100_000,
      imageUrl: picture("customs-house"),
      title: "港の旧税関",
      titleEn: "The Old Customs House",
      caption:
        "外国へ向かう石炭船は、みなここで出港の手続きをしました。洋風の板壁に日本の瓦屋根。地元の大工が、見よう見まねで建てた洋館です。",
      captionEn:
        "Every coal ship bound overseas had its papers stamped here. With clapboard walls under a Japanese tiled roof, it is a local carpenter’s best guess at a Western building.",
    },
    {
      id: "m6",
      thresholdSteps: 150_000,
      imageUrl: picture("orchard"),
      title: "実りのみかんの丘",
      titleEn: "Harvest on Mandarin Hill",
      caption:
        "空の太陽、海の照り返し、石垣のぬくもり。「三つの太陽」が潮凪のみかんを甘くします。坂を登りきったら、振り返って海をご覧ください。",
      captionEn:
        "Growers say that three suns sweeten their mandarins: the one in the sky, the one off the sea and the one stored in the terrace walls. At the top, turn round for the view.",
    },
    {
      id: "m7",
      thresholdSteps: 220_000,
      imageUrl: picture("old-station"),
      title: "菜の花と旧駅舎",
      titleEn: "The Old Station in Spring",
      caption:
        "働きに来る人を迎え、巣立つ人を見送ってきた木造の駅舎です。正面の時計は、今も近所の方が毎朝ねじを巻いています。",
      captionEn:
        "This wooden station welcomed those who came for work and saw off those who left to make their way. A neighbour still winds its clock every morning.",
    },
    {
      id: "m8",
      thresholdSteps: 300_000,
      imageUrl: picture("sunset-beach"),
      title: "夕凪海岸の日の入り",
      titleEn: "Sunset at Yunagi Beach",
      caption:
        "海風が陸風に変わるまでのひととき、波の音がふっと静まります。まちの名の由来になった凪の時間、干潟の砂紋は金色に染まります。",
      captionEn:
        "Between the sea breeze and the land breeze, the water falls silent. This is the nagi, the calm that gave the town its name, when the rippled flats turn to gold.",
    },
    {
      id: "m9",
      thresholdSteps: 400_000,
      imageUrl: picture("coal-pier"),
      title: "朝もやの石炭積出桟橋",
      titleEn: "The Coal Pier in Morning Mist",
      caption:
        "かつては昼も夜も、石炭が船倉へ流れ落ちる音が響いていました。役目を終えた積込機は今、かもめたちの止まり木になっています。",
      captionEn:
        "Coal once thundered into ships’ holds here day and night. The old loader has retired to a quieter job, as a perch for the gulls.",
    },
    {
      id: "m10",
      thresholdSteps: 550_000,
      imageUrl: picture("shrine"),
      title: "雪の汐見神社",
      titleEn: "Shiomi Shrine in Snow",
      caption:
        "漁師は海の無事を、坑夫の家族は坑内の無事を祈って、この石段を登りました。朱の鳥居が雪をかぶるのは、数年に一度だけです。",
      captionEn:
        "Fishermen climbed these steps to pray for safety at sea, and miners’ families for safety underground. Snow settles on the vermilion gate only once every few years.",
    },
    {
      id: "m11",
      thresholdSteps: 750_000,
      imageUrl: picture("night-view"),
      title: "見晴山の夜景",
      titleEn: "Night View from Mount Miharashi",
      caption:
        "港、駅、商店街、そして岬の灯台。これまでめぐってきた場所が、ひとつひとつ明かりになって広がります。あなたの散歩道は見つかりましたか。",
      captionEn:
        "The port, the station, the shopping street, the lighthouse on the cape: everywhere you have been lies below in points of light. Can you pick out your usual walk?",
    },
    {
      id: "m12",
      thresholdSteps: 1_000_000,
      imageUrl: picture("fireworks"),
      title: "みなと緑地の花火",
      titleEn: "Fireworks over the Harbour",
      caption:
        "100万歩の達成、おめでとうございます。距離にしておよそ700キロメートルの道のりでした。開港を祝って始まったまち一番の花火を、あなたに贈ります。",
      captionEn:
        "One million steps: congratulations! That is about 700 kilometres on foot. These fireworks were first lit for the opening of the port, and tonight they are for you.",
    },
  ];
}
