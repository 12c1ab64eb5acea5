import { pathLengthM, walkingMinutes, type Route } from "@machiayumi/contract";
import { positionOf } from "./map/geometry/points.ts";
import { walk } from "./map/walk.ts";

// `turns` are points of the streets in map/plan/streets.ts.
const ROUTES = [
  {
    id: "r1",
    name: "近代化遺産めぐりコース",
    nameEn: "Coal Heritage Trail",
    description:
      "第一竪坑櫓から、石炭が運ばれた線路の跡をたどって海へ向かいます。煉瓦橋、旧駅舎、旧税関を経て、ゴールは潮凪岬灯台です。ほぼ平らな道で、スタンプラリーの5か所を一度にめぐれます。",
    descriptionEn:
      "Follow the coal from the No. 1 Headframe down the old railway to the sea, past the brick bridge, the old station and the customs house to the lighthouse. The way is almost level and takes in all five stamp rally spots.",
    turns: "-220,1170 -720,-230 -1230,-380 -2190,-235",
  },
  {
    id: "r2",
    name: "城址公園と潮凪川コース",
    nameEn: "Castle Park and Riverside Walk",
    description:
      "潮凪駅の東口から城址公園を抜け、川沿いの遊歩道を下って西口へ戻ります。春は桜、秋は紅葉が見どころです。公園の中に短い上り坂があります。",
    descriptionEn:
      "Leave Shionagi Station by the east exit, cross Castle Park and return along the river to the west exit. Come for cherry blossom in spring and red leaves in autumn. There is one short climb in the park.",
    turns: "375,-150 1050,-130 1100,625 -12,500 -80,-140 290,-150",
  },
  {
    id: "r3",
    name: "まちなか商店街コース",
    nameEn: "Town Centre Loop",
    description:
      "駅前通りと本町商店街をひとまわりする、はじめての方におすすめのコースです。段差がなく、途中にベンチや健康マイレージの協力店があります。お買い物のついでにどうぞ。",
    descriptionEn:
      "An easy first walk around Ekimae-dori and Honmachi Shopping Street. There are no stairs, and you pass benches and health mileage partner shops on the way. It fits well into a shopping trip.",
    turns: "-400,-170 -80,-140 -50,120 -645,110 -720,-230 -400,-170",
  },
  {
    id: "r4",
    name: "夕凪海岸しおかぜコース",
    nameEn: "Yunagi Sea Breeze Walk",
    description:
      "北潮凪駅の近くから夕凪海岸へ出て、海沿いを港まで歩きます。しっかり歩きたい方に向いたコースです。日かげが少ないため、帽子と飲み物をご用意ください。",
    descriptionEn:
      "Head from near Kita-Shionagi Station to Yunagi Beach, then follow the coast to the port. This one is for days when you want a proper walk. There is little shade, so bring a hat and something to drink.",
    turns: "380,2235 -1230,2350 -1325,2000 -1260,1500 -1230,-380",
  },
];

export function sampleRoutes(): Route[] {
  return ROUTES.map(({ turns, ...route }) => {
    const path = walk(turns).map(positionOf);
    const lengthM = Math.round(pathLengthM(path));
    return { ...route, polyline: path.map(({ lat, lng }) => [lat, lng]), lengthM, estMinutes: walkingMinutes(lengthM) };
  });
}
