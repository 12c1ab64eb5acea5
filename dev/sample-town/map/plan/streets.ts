import { beside, curve } from "../geometry/lines.ts";
import type { Named } from "./names.ts";

export interface Street extends Named {
  kind: "major_road" | "minor_road" | "path";
  /** Streets that share one of these points meet there, and a walking route may turn at it. */
  through: string;
}

const streetOfKind =
  (kind: Street["kind"]) =>
  (name: string, nameEn: string, through: string): Street => ({ kind, name, nameEn, through });
const mainRoad = streetOfKind("major_road");
const sideStreet = streetOfKind("minor_road");
const footpath = streetOfKind("path");

export const COAL_LINE_WALK = footpath(
  "炭鉱鉄道遊歩道",
  "Coal Line Walk",
  "-220,1170 -430,930 -560,700 -598,432 -645,110 -720,-230 -880,-650 -990,-900 -1130,-1000 -1250,-1010 -1430,-1010",
);

export const STREETS: Street[] = [
  mainRoad(
    "潮凪街道",
    "Shionagi Highway",
    `-700,9000 -350,5000 -200,3300 -20,2250 60,1550 20,900 -12,500 -50,120 -80,-140 -130,-640 -200,-1400 -330,-2150
     -600,-3400 -800,-5000 -1400,-9000`,
  ),
  mainRoad(
    "海岸通り",
    "Kaigan-dori",
    `-1900,9000 -1550,6000 -1700,4600 -1430,3500 -1290,2900 -1230,2350 -1220,1950 -1260,1500 -1280,950 -1272,522 -1260,100 -1230,-380 -1150,-700
     -1130,-1000 -1130,-1420 -1080,-2100 -1030,-2750 -1150,-3600 -1550,-4600 -1400,-6000 -2000,-9000`,
  ),
  mainRoad(
    "山手通り",
    "Yamate-dori",
    `2600,9000 1500,5200 1050,3700 1020,2950 1150,2250 1330,1500 1360,1150 1400,280 1400,-100 1330,-720 1150,-1480
     1010,-2250 980,-2850 1250,-3700 1100,-5000 1900,-9000`,
  ),
  mainRoad("城見通り", "Shiromi-dori", "800,2230 780,1520 760,500 740,-130 700,-680 620,-1440 500,-2200"),
  mainRoad("いちょう通り", "Icho-dori", "-560,-650 -640,-1400 -720,-2120"),
  mainRoad("社宅通り", "Shataku-dori", "-850,920 -720,1520 -680,2280"),
  mainRoad("駅前通り", "Ekimae-dori", "290,-150 -80,-140 -400,-170 -720,-230 -1000,-310 -1230,-380"),
  mainRoad("大手通り", "Ote-dori", "375,-150 740,-130 1050,-130 1400,-100"),
  mainRoad("市役所通り", "Shiyakusho-dori", "-1150,-700 -880,-650 -560,-650 -130,-640 700,-680 1330,-720"),
  mainRoad("竪坑通り", "Tateko-dori", "-1280,950 -850,920 -430,930 20,900 420,960 775,1050 1360,1150"),
  mainRoad("温泉街道", "Onsen Road", "1360,1150 2000,1230 2700,1520 3600,1420 4600,1920 6000,1700 9000,2800"),
  mainRoad("夕凪通り", "Yunagi-dori", "-1260,1500 -720,1520 60,1550 780,1520 1330,1500"),
  mainRoad("北大通り", "Kita-odori", "-1230,2350 -680,2280 -20,2250 380,2235 800,2230 1150,2250"),
  mainRoad("南大通り", "Minami-odori", "-2112,-2130 -1080,-2100 -720,-2120 -330,-2150 500,-2200 1010,-2250"),
  mainRoad("臨港通り", "Rinko-dori", "-1844,-1450 -1130,-1420 -640,-1400 -200,-1400 620,-1440 1150,-1480"),
  mainRoad("みかん街道", "Mikan Road", "1150,-1480 1800,-1680 2400,-1680 3100,-2000 4200,-2100 6000,-3000 9000,-3300"),

  sideStreet("本町商店街", "Honmachi Shopping Street", "320,130 -50,120 -350,110 -645,110 -950,100 -1260,100"),
  sideStreet("岬通り", "Misaki-dori", "-1230,-380 -1450,-385 -1700,-300 -1950,-200 -2190,-235"),
  sideStreet("北新田農道", "Kita-shinden Farm Road", "-1290,2900 -660,2930 -130,2940 1020,2950"),
  sideStreet("南新田農道", "Minami-shinden Farm Road", "-1030,-2750 -470,-2800 980,-2850"),
  sideStreet("しょうぶ通り", "Shobu-dori", "1400,280 1520,275 1660,300"),
  sideStreet("みかん坂", "Mikan Hill Lane", "2400,-1680 2380,-1900 2230,-2030 2400,-2130 2620,-2100"),
  sideStreet(
    "見晴山登山道",
    "Mt. Miharashi Road",
    "1400,-100 1800,-150 2150,-60 2380,-260 2560,-20 2720,-330 2880,-130 3020,-300",
  ),

  COAL_LINE_WALK,
  footpath(
    "潮凪川遊歩道",
    "Riverside Walk",
    "-1272,522 -1000,494 -598,432 -400,418 -12,500 200,542 500,520 760,500 1100,625 1378,760",
  ),
  footpath("桜の小径", "Cherry Walk", "1050,-130 1060,20 1090,170 1070,340 1100,625"),
  footpath("お堀端の道", "Moat Walk", "1060,20 930,50 895,220 960,335 1070,340 1220,290 1225,90 1060,20"),
  footpath("なぎさの道", "Shore Walk", "-1260,1500 -1345,1580 -1325,2000 -1345,2280 -1230,2350"),
  footpath("閘門の道", "Lock Walk", "-1450,-385 -1470,-620 -1560,-700 -1730,-750 -1765,-905"),
  footpath("汐見神社参道", "Shrine Approach", "1800,-150 1860,-340 1960,-520"),
  footpath("尾根の道", "Ridge Trail", "1960,-520 2250,-680 2520,-620 2820,-640 3020,-300 3200,200 2950,700 3050,1130"),
];

export const MAIN_LINE = curve(`
  -300,9000 100,5000 250,3300 420,2130 420,1200 380,600 330,-150 260,-1000 140,-2060 -150,-3400 -500,-5000 -900,-9000`);

/** The rails were left in place beside the walk. */
export const COAL_LINE = beside(curve(COAL_LINE_WALK.through), () => 6);
