import {
  city,
  type ArAsset,
  type Campaign,
  type Milestone,
  type Notice,
  type Route,
  type Spot,
} from "@machiayumi/contract";

const example =
  <Item>(defaults: Item) =>
  (fields: Partial<Item> = {}): Item => ({ ...defaults, ...fields });

export const aSpot = example<Spot>({
  id: "s1",
  name: "煉瓦橋",
  nameEn: "Brick Bridge",
  category: "heritage",
  ...city.centre,
  description: "三連のアーチ橋です。",
  descriptionEn: "A bridge of three arches.",
  photoUrl: "/images/bridge.webp",
  updatedAt: "2027-01-01T00:00:00.000Z",
});

export const aRoute = example<Route>({
  id: "r1",
  name: "川沿いコース",
  nameEn: "Riverside walk",
  description: "",
  polyline: [
    [33.02, 130.42],
    [33.03, 130.42],
  ],
  lengthM: 1112,
  estMinutes: 17,
});

export const anArAsset = example<ArAsset>({
  id: "a1",
  spotId: "s1",
  imageUrl: "/images/locomotive.webp",
  heightM: 2,
  infoText: "石炭を運んだ機関車です。",
  infoTextEn: "The engine that hauled the coal.",
  triggerRadiusM: 30,
});

export const aMilestone = example<Milestone>({
  id: "m1",
  thresholdSteps: 10_000,
  imageUrl: "/images/lighthouse.webp",
  title: "岬の灯台",
  titleEn: "Cape lighthouse",
  caption: "百年、船を導いてきました。",
  captionEn: "It has guided ships for a century.",
});

export const aNotice = example<Notice>({
  id: "n1",
  title: "ウォーキング大会",
  titleEn: "Walking day",
  body: "ご参加ください。",
  bodyEn: "Please join us.",
  publishedAt: "2027-03-09T00:00:00.000Z",
});

export const aCampaign = example<Campaign>({
  id: "c1",
  title: "スタンプラリー",
  titleEn: "Stamp rally",
  description: "",
  prize: "特産品セット",
  prizeEn: "A box of local produce",
  startsAt: "2027-03-01",
  endsAt: "2027-03-31",
  requiredCheckins: [],
  entryFormFields: ["name"],
});
