export interface Named {
  name: string;
  nameEn: string;
}

export interface PlaceName extends Named {
  /** As the Protomaps schema calls it. */
  kind: string;
  at: string;
  minZoom: number;
}

export const CITY_NAME: PlaceName = { name: "潮凪市", nameEn: "Shionagi", kind: "locality", at: "0,-300", minZoom: 9 };

export const WATER_NAMES: PlaceName[] = [
  { name: "潮凪湾", nameEn: "Shionagi Bay", kind: "bay", at: "-2600,900", minZoom: 11 },
  { name: "潮凪港", nameEn: "Shionagi Port", kind: "bay", at: "-1470,-1140", minZoom: 13 },
  { name: "菖蒲池", nameEn: "Shobu Pond", kind: "lake", at: "1810,380", minZoom: 15 },
  { name: "山手貯水池", nameEn: "Yamate Reservoir", kind: "lake", at: "2750,-1130", minZoom: 13 },
];

export const LANDMARK_NAMES: PlaceName[] = [
  { name: "潮凪", nameEn: "Shionagi", kind: "station", at: "330,-150", minZoom: 12 },
  { name: "北潮凪", nameEn: "Kita-Shionagi", kind: "station", at: "420,2130", minZoom: 12 },
  { name: "南潮凪", nameEn: "Minami-Shionagi", kind: "station", at: "140,-2060", minZoom: 12 },
  { name: "見晴山", nameEn: "Mt. Miharashi", kind: "peak", at: "3080,-330", minZoom: 12 },
  { name: "笠置岳", nameEn: "Mt. Kasagi", kind: "peak", at: "3150,2600", minZoom: 12 },
  { name: "丸尾山", nameEn: "Mt. Maruo", kind: "peak", at: "2700,-2800", minZoom: 12 },
  { name: "夕凪海岸", nameEn: "Yunagi Beach", kind: "beach", at: "-1370,1950", minZoom: 13 },
  { name: "城址公園", nameEn: "Castle Park", kind: "park", at: "1090,170", minZoom: 13 },
  { name: "潮凪岬公園", nameEn: "Cape Shionagi Park", kind: "park", at: "-2000,-190", minZoom: 13 },
  { name: "竪坑記念公園", nameEn: "Pithead Park", kind: "park", at: "-220,1170", minZoom: 14 },
  { name: "みなと緑地", nameEn: "Harbour Green", kind: "park", at: "-1700,-690", minZoom: 14 },
  { name: "総合運動公園", nameEn: "Sports Park", kind: "park", at: "940,-1130", minZoom: 14 },
  { name: "花しょうぶ園", nameEn: "Iris Garden", kind: "garden", at: "1660,300", minZoom: 14 },
  { name: "炭鉱鉄道ひろば", nameEn: "Coal Railway Square", kind: "park", at: "-845,-545", minZoom: 15 },
  { name: "汐見神社", nameEn: "Shiomi Shrine", kind: "place_of_worship", at: "1960,-520", minZoom: 15 },
  { name: "海福寺", nameEn: "Kaifukuji Temple", kind: "place_of_worship", at: "-980,290", minZoom: 15 },
  { name: "潮凪市役所", nameEn: "Shionagi City Hall", kind: "townhall", at: "-260,-590", minZoom: 15 },
  { name: "市立病院", nameEn: "City Hospital", kind: "hospital", at: "-420,-1325", minZoom: 15 },
  { name: "潮凪郵便局", nameEn: "Shionagi Post Office", kind: "post_office", at: "40,-190", minZoom: 15 },
];

/** Each takes the block that its point falls in. */
export const SCHOOLS = [
  { name: "潮凪小学校", nameEn: "Shionagi Elementary School", at: "-480,-420" },
  { name: "夕凪小学校", nameEn: "Yunagi Elementary School", at: "-950,1800" },
  { name: "山手小学校", nameEn: "Yamate Elementary School", at: "1000,-420" },
  { name: "南小学校", nameEn: "Minami Elementary School", at: "-480,-1800" },
  { name: "潮凪中学校", nameEn: "Shionagi Junior High School", at: "50,-1050" },
  { name: "北中学校", nameEn: "Kita Junior High School", at: "-300,1900" },
  { name: "潮凪高校", nameEn: "Shionagi High School", at: "1050,1330" },
];
