import { distance, point, radians, type Point } from "../geometry/points.ts";
import type { Named } from "./names.ts";

export interface Pattern {
  blockLengthM: number;
  blockDepthM: number;
  /** How far a lane may turn from the one before it. Zero makes a surveyor's grid. */
  crookedness: number;
  frontageM: [min: number, max: number];
  buildingDepthM: [min: number, max: number];
}

const PATTERNS = {
  downtown: { blockLengthM: 90, blockDepthM: 55, crookedness: 0, frontageM: [10, 28], buildingDepthM: [15, 23] },
  oldTown: { blockLengthM: 90, blockDepthM: 46, crookedness: 0.07, frontageM: [9, 18], buildingDepthM: [11, 19] },
  estate: { blockLengthM: 110, blockDepthM: 42, crookedness: 0, frontageM: [11, 18], buildingDepthM: [9, 14] },
  village: { blockLengthM: 110, blockDepthM: 58, crookedness: 0.12, frontageM: [10, 20], buildingDepthM: [9, 17] },
  docks: { blockLengthM: 200, blockDepthM: 120, crookedness: 0, frontageM: [35, 80], buildingDepthM: [24, 46] },
} satisfies Record<string, Pattern>;

interface District extends Named {
  centre: Point;
  /** The houses give way to fields at about this distance from the centre. */
  reachM: number;
  gridAngle: number;
  pattern: Pattern;
}

type Row = [name: string, nameEn: string, centre: string, reachM: number, gridDeg: number, keyof typeof PATTERNS];

const ROWS: Row[] = [
  ["本町", "Honmachi", "-340,220", 700, 2, "oldTown"],
  ["栄町", "Sakaemachi", "-330,-400", 700, 4, "downtown"],
  ["旭町", "Asahimachi", "100,-480", 700, -5, "downtown"],
  ["浜町", "Hamamachi", "-1150,0", 800, 12, "oldTown"],
  ["港町", "Minatomachi", "-880,-1050", 700, 84, "estate"],
  ["新港町", "Shinkomachi", "-1600,-1700", 900, 3, "docks"],
  ["大手町", "Otemachi", "620,230", 700, -3, "oldTown"],
  ["山手", "Yamate", "1300,-480", 650, -10, "village"],
  ["若葉町", "Wakabacho", "150,-1150", 800, -8, "estate"],
  ["南町", "Minamimachi", "-350,-1850", 850, -12, "oldTown"],
  ["青葉台", "Aobadai", "750,-1750", 500, 68, "estate"],
  ["宮坑町", "Miyakomachi", "-480,1280", 700, 80, "estate"],
  ["川端町", "Kawabatamachi", "600,1150", 750, 10, "oldTown"],
  ["夕凪町", "Yunagicho", "-1050,1350", 750, -6, "village"],
  ["北町", "Kitamachi", "150,1900", 750, 5, "estate"],
  ["湯の谷", "Yunotani", "2600,1450", 380, 22, "village"],
  ["蜜柑谷", "Mikandani", "2000,-1650", 280, -8, "village"],
  ["北新田", "Kita-shinden", "-600,2900", 260, 14, "estate"],
  ["南新田", "Minami-shinden", "-500,-2950", 280, -16, "estate"],
];

export const DISTRICTS: District[] = ROWS.map(([name, nameEn, centre, reachM, gridDeg, pattern]) => ({
  name,
  nameEn,
  centre: point(centre),
  reachM,
  gridAngle: radians(gridDeg),
  pattern: PATTERNS[pattern],
}));

export function districtAt(at: Point): District {
  return DISTRICTS.reduce((best, next) => (distance(next.centre, at) < distance(best.centre, at) ? next : best));
}

/** 0 in the middle of a district, 1 at the edge of the town and more in the countryside. */
export function remoteness(at: Point): number {
  return Math.min(...DISTRICTS.map(({ centre, reachM }) => distance(centre, at) / reachM));
}
