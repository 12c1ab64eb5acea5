import type { PlannedSpot } from "./planned-spot.ts";

export const HERITAGE_SITES: PlannedSpot[] = [
  {
    id: "s1",
    name: "潮凪川煉瓦橋",
    nameEn: "Shionagi River Brick Bridge",
    picture: "brick-bridge",
    at: "-596,446",
    description:
      "石炭を港へ運んだ炭鉱鉄道の三連アーチ橋です。明治38年に約60万個の煉瓦を積んで築かれ、今は歩いて渡ることができます。川沿いの遊歩道からは、アーチを間近に見上げられます。",
    descriptionEn:
      "This three-arched bridge carried the colliery railway to the port. It was built of some 600,000 bricks in 1905, and today you can cross it on foot. The best view of the arches is from the riverside walk.",
  },
  {
    id: "s2",
    name: "旧税関",
    nameEn: "Old Customs House",
    picture: "customs-house",
    at: "-1390,-412",
    building: [26, 16],
    description:
      "明治41年の開港に合わせて建てられた、木造の洋風庁舎です。輸出する石炭の手続きを行った窓口や金庫が、当時のまま残っています。館内は無料で見学できます。",
    descriptionEn:
      "This wooden, Western-style office opened with the port in 1908. The counter and safe used to clear coal for export are just as they were. Admission is free.",
  },
  {
    id: "s3",
    name: "旧駅舎",
    nameEn: "Old Station",
    picture: "old-station",
    at: "-680,-195",
    building: [30, 13],
    description:
      "炭鉱鉄道でただ一つ残る、大正時代の木造駅舎です。朝夕は、坑口へ通う人たちでホームがあふれました。待合室は休憩所として開放しています。",
    descriptionEn:
      "The colliery railway’s last surviving station is a wooden building from the 1910s. Morning and evening, its platform overflowed with people travelling to the pit. The waiting room is open to anyone who needs a rest.",
  },
  {
    id: "s4",
    name: "石炭積出桟橋",
    nameEn: "Coal Loading Pier",
    picture: "coal-pier",
    at: "-1420,-1010",
    description:
      "貨車で届いた石炭を、そのまま船へ積み込んだ桟橋です。最盛期には、一日に5,000トンを送り出しました。先端には英国製の積込機が1基保存されています。",
    descriptionEn:
      "Here coal went straight from the wagons into ships’ holds, 5,000 tonnes a day at the peak. One British-built loader is preserved at the end of the pier.",
  },
  {
    id: "s5",
    name: "潮凪港閘門",
    nameEn: "Shionagi Port Lock",
    picture: "lock-gate",
    at: "-1765,-908",
    description:
      "干満の差が大きい潮凪湾で、ドックの水位を保つために造られた水門です。鋼鉄の扉は、完成から100年以上たった今も動いています。開閉の様子は、みなと緑地の側からご覧いただけます。",
    descriptionEn:
      "The lock keeps ships afloat in the dock when the bay’s great tides go out. Its steel gates still work after more than a century. You can watch them move from the Harbour Green side.",
  },
  {
    id: "s6",
    name: "炭鉱住宅",
    nameEn: "Miners’ Houses",
    picture: "miners-houses",
    at: "-725,1290",
    building: [56, 10],
    description:
      "炭鉱で働く人と家族が暮らした木造の長屋です。かつては200棟が並び、井戸や浴場を共同で使っていました。保存された1棟では、昭和30年代の茶の間を再現しています。",
    descriptionEn:
      "Miners and their families lived in 200 wooden terraces like this one, sharing wells and a bathhouse. Inside, a living room has been furnished as it was in the 1950s.",
  },
  {
    id: "s7",
    name: "汐見神社",
    nameEn: "Shiomi Shrine",
    picture: "shrine",
    at: "1960,-520",
    building: [18, 14],
    description:
      "海と坑内の安全を見守ってきた、まちの鎮守です。江戸時代に建てられた本殿は、市の有形文化財に指定されています。128段の石段には手すりがありますので、ゆっくりお参りください。",
    descriptionEn:
      "The town’s guardian shrine has long watched over those at sea and underground. Its Edo-period main hall is a city cultural property. The 128 stone steps have a handrail, so take your time.",
  },
  {
    id: "s8",
    name: "旧炭鉱倶楽部",
    nameEn: "Old Colliery Club",
    picture: "colliery-club",
    at: "1440,-380",
    building: [34, 20],
    description:
      "炭鉱会社が、外国船の船長や賓客をもてなした洋館です。暖炉のある広間とステンドグラスに、当時のにぎわいがしのばれます。庭園は自由に散策できます。",
    descriptionEn:
      "The mining company entertained foreign captains and honoured guests in this mansion. Its fireplaces and stained glass recall the boom years. You are welcome to stroll in the garden.",
  },
];
