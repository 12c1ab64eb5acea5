import type { PlannedSpot } from "./planned-spot.ts";

export const MILEAGE_SHOPS: PlannedSpot[] = [
  {
    id: "s31",
    name: "ベーカリーこむぎ日和",
    nameEn: "Komugi-biyori Bakery",
    picture: "bakery",
    at: "-180,134",
    building: [12, 16],
    description:
      "竹炭を練り込んだ真っ黒な「石炭パン」が人気のパン屋です。朝7時から焼きたてが並びます。健康マイレージカードの提示で、ミニパンを1個差し上げます。",
    descriptionEn:
      "The favourite here is the jet-black Coal Bun, made with bamboo charcoal and fresh from 7:00. Show your health mileage card for a free mini roll.",
  },
  {
    id: "s32",
    name: "喫茶かもめ",
    nameEn: "Café Kamome",
    picture: "cafe",
    at: "-1060,-303",
    building: [12, 12],
    description:
      "船員たちが通った、昭和38年創業の喫茶店です。サイフォンでいれるコーヒーと、厚焼き卵のサンドイッチが名物です。健康マイレージカードの提示で、飲み物が50円引きになります。",
    descriptionEn:
      "Sailors have been coming since 1963 for siphon coffee and thick omelette sandwiches. Show your health mileage card for 50 yen off a drink.",
  },
  {
    id: "s33",
    name: "御菓子司 汐月堂",
    nameEn: "Shiogetsudo Sweets",
    picture: "sweet-shop",
    at: "930,-108",
    building: [14, 14],
    description:
      "城下で五代続く和菓子店です。煉瓦橋をかたどった「れんが最中」は、手みやげに喜ばれています。健康マイレージカードの提示で、お茶を1杯サービスします。",
    descriptionEn:
      "Five generations have made Japanese sweets here below the castle. Their wafer shaped like the brick bridge makes a good gift. Show your health mileage card for a cup of tea.",
  },
  {
    id: "s34",
    name: "八百屋まるよし",
    nameEn: "Maruyoshi Greengrocer",
    picture: "greengrocer",
    at: "-470,93",
    building: [12, 16],
    description:
      "市内の農家から毎朝届く、旬の野菜と果物を扱っています。店先では、減塩レシピも配っています。健康マイレージカードの提示で、お買い上げが5%引きになります。",
    descriptionEn:
      "Seasonal fruit and vegetables arrive from local farms each morning, and low-salt recipes are free at the door. Show your health mileage card for 5% off.",
  },
  {
    id: "s35",
    name: "魚政鮮魚店",
    nameEn: "Uomasa Fishmonger",
    picture: "fishmonger",
    at: "-1120,118",
    building: [12, 15],
    description:
      "潮凪湾でとれた魚や貝を、ご希望に合わせてさばきます。お刺身は一人前から注文できます。健康マイレージカードの提示で、焼きのりの小袋を差し上げます。",
    descriptionEn:
      "Fish and shellfish from the bay are prepared as you like, and sashimi can be ordered for one. Show your health mileage card for a small pack of nori.",
  },
  {
    id: "s36",
    name: "靴のあゆみ屋",
    nameEn: "Ayumiya Shoes",
    picture: "shoe-shop",
    at: "110,108",
    building: [14, 16],
    description:
      "足の形を測り、一人ひとりに合うウォーキングシューズを選んでくれる靴店です。中敷きの調整や靴底の修理も頼めます。健康マイレージカードの提示で、足の計測が無料になります。",
    descriptionEn:
      "The staff measure your feet to find walking shoes that fit, and will adjust insoles or mend soles. Show your health mileage card for a free fitting.",
  },
  {
    id: "s37",
    name: "しおなぎ薬局",
    nameEn: "Shionagi Pharmacy",
    picture: "pharmacy",
    at: "-300,-1375",
    building: [16, 12],
    description:
      "市立病院のそばにある薬局です。お薬のことのほか、栄養や熱中症予防についても相談できます。健康マイレージカードの提示で、入浴剤を1包差し上げます。",
    descriptionEn:
      "The pharmacists beside the City Hospital advise on diet and avoiding heatstroke as well as on medicines. Show your health mileage card for a sachet of bath salts.",
  },
  {
    id: "s38",
    name: "めん処 たてこう",
    nameEn: "Tateko Noodles",
    picture: "noodle-shop",
    at: "-200,940",
    building: [14, 12],
    description:
      "仕事帰りの坑夫たちのおなかを満たしてきた食堂です。野菜たっぷりの一杯は、今も昔のままの味です。健康マイレージカードの提示で、ゆで卵を1個サービスします。",
    descriptionEn:
      "This diner fed miners coming off shift, and its noodles heaped with vegetables have never changed. Show your health mileage card for a free boiled egg.",
  },
  {
    id: "s39",
    name: "花のみさき",
    nameEn: "Misaki Flowers",
    picture: "florist",
    at: "-230,-172",
    building: [12, 14],
    description:
      "駅前通りを季節の花で彩る生花店です。散歩の帰りに持ち歩きやすい、小さな花束をそろえています。健康マイレージカードの提示で、花を1輪差し上げます。",
    descriptionEn:
      "This florist brightens Ekimae-dori in every season, with posies small enough to carry home from a walk. Show your health mileage card for a free stem.",
  },
  {
    id: "s40",
    name: "銭湯 なぎの湯",
    nameEn: "Nagi-no-yu Bathhouse",
    picture: "bathhouse",
    at: "-900,952",
    building: [22, 24],
    description:
      "高い煙突が目印の、昔ながらの銭湯です。荷物を預けて歩き、戻ってから汗を流すこともできます。健康マイレージカードの提示で、貸しタオルが無料になります。",
    descriptionEn:
      "Look for the tall chimney of this traditional public bath. You can leave your bag, go for a walk and come back for a soak. Show your health mileage card to borrow a towel free.",
  },
];
