import { curve, roughened } from "../geometry/lines.ts";
import { points } from "../geometry/points.ts";
import { grown, overlap, polygon, strip, union, without } from "../geometry/shapes.ts";
import { COAL_LINE_WALK } from "./streets.ts";
import { HILLS, LAND, PLAIN, RIVER } from "./terrain.ts";

const ashore = (outline: string) => overlap(polygon(points(outline)), LAND);

const castlePark = polygon(curve("870,-20 1060,-60 1270,0 1300,220 1230,400 1030,410 870,330 840,140 870,-20"));
const irisGarden = polygon(curve("1590,260 1620,480 1800,560 1990,480 1980,260 1780,190 1590,260"));
const capePark = ashore("-1700,120 -1740,-150 -1770,-480 -2400,-480 -2400,120");
const pitheadPark = ashore("-390,1060 -70,1040 -50,1340 -370,1360");
const harbourGreen = ashore("-1900,-620 -1520,-620 -1520,-800 -1680,-800 -1680,-930 -1900,-930");
const sportsPark = ashore("760,-900 1170,-950 1110,-1320 720,-1280");
const railwaySquare = ashore("-920,-470 -750,-470 -750,-625 -950,-625");
export const PARKS = union(castlePark, irisGarden, capePark, pitheadPark, harbourGreen, sportsPark, railwaySquare);

const riverBanks = overlap(grown(RIVER, 42), PLAIN);
export const GREENWAYS = union(riverBanks, overlap(strip(curve(COAL_LINE_WALK.through), 26), LAND));

export const BEACH = overlap(polygon(curve("-1700,1050 -1400,1350 -1325,2000 -1430,2650 -1800,3000")), LAND);

export const DOCKLANDS = ashore(
  "-1850,-930 -1680,-930 -1680,-800 -1140,-800 -1130,-1420 -1060,-2350 -2200,-2350 -2200,-1480 -1850,-1480",
);

const orchardSlope = curve("2050,-1900 2700,-1800 2850,-2150 2450,-2380 1950,-2300 2050,-1900");
export const ORCHARDS = overlap(polygon(roughened(orchardSlope, 15)), HILLS);
export const WOODS = without(HILLS, ORCHARDS);
