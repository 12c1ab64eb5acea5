import type { PlannedSpot } from "./planned-spot.ts";

export const AR_SPOTS: PlannedSpot[] = [
  {
    id: "s9",
    name: "潮凪岬灯台",
    nameEn: "Cape Shionagi Lighthouse",
    picture: "lighthouse",
    at: "-2200,-237",
    building: [8, 8],
    description:
      "開港の年から、港に出入りする船を導いてきた白い灯台です。晴れた日には、湾の向こうの山並みまで見渡せます。ARでは、沖を行く石炭船「潮凪丸」に出会えます。",
    descriptionEn:
      "This white lighthouse has guided ships since the year the port opened. On a clear day you can see the mountains across the bay. In AR, the coal steamer Shionagi Maru passes offshore.",
  },
  {
    id: "s10",
    name: "第一竪坑櫓",
    nameEn: "No. 1 Headframe",
    picture: "headframe",
    at: "-212,1180",
    building: [14, 14],
    description:
      "地下260メートルの坑道へ人を送り、石炭を引き上げた鋼鉄の櫓です。閉山後も、まちのシンボルとして大切に保存されています。ARでは、坑内で働いた馬「クリ号」と写真を撮れます。",
    descriptionEn:
      "This steel tower lowered miners 260 metres and raised the coal they cut. Since the mine closed it has been kept as the symbol of the town. In AR, you can take a photo with Kuri the pit pony.",
  },
  {
    id: "s11",
    name: "城址公園",
    nameEn: "Castle Park",
    picture: "castle-park",
    at: "1090,170",
    description:
      "潮凪城の石垣とお堀が残る、市内いちばんの桜の名所です。お堀端をひとまわりする道は、朝の散歩に親しまれています。ARでは、失われた三層の天守がよみがえります。",
    descriptionEn:
      "The walls and moat of Shionagi Castle make the city’s finest setting for cherry blossom. The path around the moat is a favourite morning walk. In AR, the lost three-tiered keep rises again.",
  },
  {
    id: "s12",
    name: "炭鉱鉄道ひろば",
    nameEn: "Coal Railway Square",
    picture: "railway-square",
    at: "-845,-545",
    description:
      "貨車の操車場の跡につくられた芝生の広場です。線路や転てつ機が残り、子どもたちの遊び場になっています。ARでは、「豆汽車」と呼ばれた1号機関車が現れます。",
    descriptionEn:
      "This lawn was once the yard where coal wagons were shunted. Children now play among the old rails and point levers. In AR, Engine No. 1, the Bean Train, pulls in.",
  },
];
