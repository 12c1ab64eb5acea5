import type { Spot } from "@machiayumi/contract";
import { CATEGORY_ICONS, type IconName } from "@/constants/icons";

// Japanese place names say what the place is, so every city gets fitting stamps without drawing any.
const EMBLEMS: [RegExp, IconName][] = [
  [/灯台/, "lighthouse-on"],
  [/図書館/, "book-open-variant"],
  [/税関|銀行|資料館|博物館|美術館/, "bank"],
  [/ベーカリー|パン屋/, "baguette"],
  [/喫茶|カフェ|珈琲/, "coffee"],
  [/菓子|ケーキ/, "candy"],
  [/神社|神宮|寺$/, "temple-buddhist"],
  [/温泉|湯$/, "hot-tub"],
  [/城址|城跡|城$/, "castle"],
  [/鉄道|駅舎|駅$/, "train"],
  [/桟橋|みなと|港$/, "anchor"],
  [/橋$/, "bridge"],
  [/坑|炭鉱|鉱山/, "pickaxe"],
  [/海岸|浜$/, "beach"],
  [/展望|山$|丘$/, "terrain"],
  [/^花|花園|生花/, "flower"],
  [/公園|緑地/, "tree"],
];

/** The picture in the middle of a spot's stamp. A spot that is no longer published gets a plain one. */
export function emblemOf(spot: Spot | null): IconName {
  if (!spot) return "map-marker";
  return EMBLEMS.find(([word]) => word.test(spot.name))?.[1] ?? CATEGORY_ICONS[spot.category];
}
