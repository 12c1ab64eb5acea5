import type { PlannedSpot } from "./planned-spot.ts";

export const SIGHTS: PlannedSpot[] = [
  {
    id: "s13",
    name: "夕凪海岸",
    nameEn: "Yunagi Beach",
    picture: "sunset-beach",
    at: "-1365,1950",
    description:
      "約1.5キロメートルにわたって続く、遠浅の砂浜です。干潮と日の入りが重なる日には、干潟の砂紋が金色に輝きます。潮の満ちるのが早いため、沖へ出るときはご注意ください。",
    descriptionEn:
      "The sands run for about 1.5 kilometres beside shallow water. When low tide meets sunset, the rippled flats shine gold. The tide comes in quickly, so take care if you walk out.",
  },
  {
    id: "s14",
    name: "見晴山展望台",
    nameEn: "Mt. Miharashi Lookout",
    picture: "night-view",
    at: "3025,-305",
    building: [10, 10],
    description:
      "標高218メートルから、まちと潮凪湾を一望できます。ふもとからは歩いて40分ほどです。夜景を見にお出かけの際は、懐中電灯をお持ちください。",
    descriptionEn:
      "From 218 metres up, the whole town and bay lie below you. The climb takes about 40 minutes. Bring a torch if you come for the night view.",
  },
  {
    id: "s15",
    name: "みなと朝市",
    nameEn: "Harbour Morning Market",
    picture: "morning-market",
    at: "-1600,-420",
    building: [60, 18],
    description:
      "水揚げされたばかりの魚や特産ののり、朝採り野菜が並びます。毎週土曜日と日曜日の、午前6時から10時まで開かれます。名物のあさり汁は、早朝ウォーキングのあとにおすすめです。",
    descriptionEn:
      "Stalls sell the morning’s catch, local nori and freshly picked vegetables, from 6 to 10 on Saturdays and Sundays. The clam soup is just the thing after an early walk.",
  },
  {
    id: "s16",
    name: "花しょうぶ園",
    nameEn: "Iris Garden",
    picture: "iris-garden",
    at: "1660,300",
    description:
      "菖蒲池のほとりに、80種2万株の花しょうぶが咲きます。見ごろは5月下旬から6月中旬です。園内の木道は、車いすやベビーカーでも通れます。",
    descriptionEn:
      "Twenty thousand irises of 80 varieties flower beside Shobu Pond from late May to mid-June. The boardwalk suits wheelchairs and pushchairs.",
  },
  {
    id: "s17",
    name: "潮凪温泉の足湯",
    nameEn: "Shionagi Onsen Footbath",
    picture: "footbath",
    at: "2620,1470",
    building: [10, 7],
    description:
      "石炭の試掘中にわき出した温泉を、無料の足湯で楽しめます。湯の温度は約41度で、歩き疲れた足をじんわり温めます。タオルをご持参ください。",
    descriptionEn:
      "Prospectors drilling for coal struck this hot spring instead. The free footbath stays at about 41°C, just right for tired feet. Please bring a towel.",
  },
  {
    id: "s18",
    name: "みかんの丘",
    nameEn: "Mandarin Hill",
    picture: "orchard",
    at: "2400,-2130",
    description:
      "海を見下ろす石積みの段々畑に、みかんの木が広がります。5月には白い花が香り、10月から12月はみかん狩りでにぎわいます。坂道が続きますので、歩きやすい靴でお越しください。",
    descriptionEn:
      "Mandarin trees cover stone terraces above the sea. Their blossom scents the air in May, and you can pick the fruit from October to December. It is uphill all the way, so wear good shoes.",
  },
  {
    id: "s19",
    name: "本町商店街",
    nameEn: "Honmachi Shopping Street",
    picture: "shopping-street",
    at: "-350,110",
    description:
      "炭鉱の給料日には、肩がぶつかるほどにぎわったという商店街です。今も約70の店が軒を連ね、昭和の看板建築が残っています。雨の日の散歩にもおすすめです。",
    descriptionEn:
      "On the colliery’s pay days, they say, you could hardly move here. About 70 shops still trade, many behind their mid-century fronts. It makes a good walk on a rainy day.",
  },
  {
    id: "s20",
    name: "みなと緑地",
    nameEn: "Harbour Green",
    picture: "fireworks",
    at: "-1700,-690",
    description:
      "貯炭場の跡地を整備した、海辺の公園です。ベンチに座って、港を行き交う船を眺められます。夏の開港記念花火大会では、いちばんの観覧場所になります。",
    descriptionEn:
      "This seaside park was once the port’s coal yard. Take a bench and watch the boats come and go. In summer it has the best view of the port festival’s fireworks.",
  },
];
