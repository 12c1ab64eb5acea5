import { DEFAULT_AR_RADIUS_M, type ArAsset } from "@machiayumi/contract";
import type { SampleTown } from "./sample-town.ts";

export function sampleArAssets({ picture }: SampleTown): ArAsset[] {
  return [
    {
      id: "a1",
      spotId: "s9",
      imageUrl: picture("ar-steamship"),
      bearingDeg: 270,
      heightM: 3,
      triggerRadiusM: DEFAULT_AR_RADIUS_M,
      infoText:
        "石炭船「潮凪丸」は、船倉いっぱいの石炭を積んで、上海や香港へ通った蒸気船です。帰り道には、この岬を回るところで汽笛を三度鳴らすのがならわしでした。それを聞いた船員の家々では、いっせいに風呂をわかし始めたといいます。",
      infoTextEn:
        "The steamer Shionagi Maru carried coal to Shanghai and Hong Kong. Homeward bound, she always sounded her whistle three times as she rounded this cape, and in every crewman’s house someone would start heating the bath.",
    },
    {
      id: "a2",
      spotId: "s10",
      imageUrl: picture("ar-pit-pony"),
      heightM: 1.5,
      triggerRadiusM: DEFAULT_AR_RADIUS_M,
      infoText:
        "機械が入る前の坑道では、小柄で力持ちの馬が炭車を引いていました。なかでも「クリ号」は、落盤の直前に足を止めて動かず、後ろを歩く坑夫たちの命を救ったと伝えられています。引退後は、丘の上で好物のみかんをもらって暮らしました。",
      infoTextEn:
        "Before machines came, small, sturdy ponies hauled the coal tubs underground. One of them, Kuri, is said to have stopped dead just before a roof fall, saving the miners who walked behind him. He retired to the hills, and was never short of his favourite mandarins.",
    },
    {
      id: "a3",
      spotId: "s11",
      imageUrl: picture("ar-castle-keep"),
      bearingDeg: 0,
      heightM: 5,
      triggerRadiusM: DEFAULT_AR_RADIUS_M,
      infoText:
        "この石垣の上には、明治の初めまで三層の天守が建っていました。海霧の朝には雲に浮かんで見えたことから、別名を「浮雲城」といいます。写真は一枚も残っておらず、この姿は、棟梁の家に伝わる絵図をもとに描いたものです。",
      infoTextEn:
        "A three-tiered keep stood on these walls until the 1870s. On mornings of sea fog it seemed to hang in the air, and people called it the Castle of the Floating Cloud. No photograph survives: this likeness comes from a drawing handed down in the master builder’s family.",
    },
    {
      id: "a4",
      spotId: "s12",
      imageUrl: picture("ar-locomotive"),
      bearingDeg: 90,
      heightM: 2.5,
      triggerRadiusM: DEFAULT_AR_RADIUS_M,
      infoText:
        "竪坑と港の間を一日に何度も往復した、炭鉱鉄道の1号機関車です。小さな体で長い貨車の列を引く姿から、「豆汽車」と呼ばれて親しまれました。沿線の子どもたちは、朝いちばんの汽笛を目覚まし代わりにしていたそうです。",
      infoTextEn:
        "Engine No. 1 of the colliery railway shuttled between the pit and the port all day. It looked so small at the head of its long line of wagons that it was known as the Bean Train. Children along the line needed no alarm clock but its first whistle.",
    },
  ];
}
