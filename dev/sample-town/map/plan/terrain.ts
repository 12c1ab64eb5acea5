import { beside, curve, roughened } from "../geometry/lines.ts";
import { points, type Point } from "../geometry/points.ts";
import { overlap, polygon, strip, union, without } from "../geometry/shapes.ts";

/** Wide enough to fill the tiles of the farthest zoom. */
const WORLD = polygon(points("-70000,-70000 70000,-70000 70000,70000 -70000,70000"));

const coast = curve(`
  -2600,9000 -1900,6000 -2150,4600 -1750,3500 -1520,2700 -1420,2000 -1470,1400 -1600,900 -1620,600 -1640,300
  -1750,70 -1980,-20 -2200,-110 -2290,-240 -2180,-350 -1950,-370 -1750,-450 -1650,-700 -1600,-1500 -1550,-2300
  -1350,-2900 -1450,-3600 -1950,-4500 -1700,-6000 -2500,-9000`);
const mainland = polygon([...roughened(coast, 9), ...points("-9000,-70000 70000,-70000 70000,70000 -9000,70000")]);
const islet = polygon(roughened(curve("-2950,1900 -2820,2020 -2700,1930 -2740,1760 -2880,1740 -2950,1900"), 10));

const reclaimedLand = polygon(points("-1500,-620 -1850,-620 -1850,-1480 -2150,-1500 -2110,-2250 -1450,-2320"));
const fishingHarbour = polygon(points("-1800,-450 -1530,-465 -1520,-620 -1860,-620"));
const coalDock = polygon(points("-1680,-800 -1250,-800 -1250,-1250 -1560,-1250 -1680,-1080"));
const lock = strip(points("-1860,-930 -1670,-930"), 24);
const slip = polygon(points("-2200,-1790 -1800,-1765 -1795,-1870 -2200,-1895"));
const piers = [
  strip(points("-1250,-1010 -1440,-1010"), 34),
  strip(points("-1850,-810 -2450,-840 -2750,-900"), 12),
  strip(points("-1850,-1110 -2450,-1070 -2750,-1010"), 12),
  strip(points("-1845,-620 -1870,-520"), 8),
  strip(points("-1610,-460 -1610,-530"), 6),
  strip(points("-1690,-455 -1690,-530"), 6),
];

export const LAND = union(
  without(union(mainland, reclaimedLand), fishingHarbour, coalDock, lock, slip),
  islet,
  ...piers,
);
export const SEA = without(WORLD, LAND);

export const RIVER_COURSE = curve(`
  9000,2600 6000,1500 4600,1750 3600,1250 2800,1350 2100,950 1400,820 800,560 200,600 -400,480 -1000,560 -1680,640`);
const halfWidthAt = ({ x }: Point) => Math.max(7, 36 - x / 150);
const leftBank = beside(RIVER_COURSE, halfWidthAt);
const rightBank = beside(RIVER_COURSE.toReversed(), halfWidthAt);
export const RIVER = overlap(polygon([...leftBank, ...rightBank]), LAND);

const castleMoat = strip(curve("1010,60 950,110 940,230 1000,300"), 26);
const irisPond = polygon(curve("1720,380 1780,460 1890,440 1900,340 1810,300 1720,380"));
const reservoir = polygon(roughened(curve("2520,-1080 2750,-1010 3050,-980 2900,-1150 2950,-1300 2560,-1230"), 16));
export const PONDS = union(castleMoat, irisPond, reservoir);

const footOfTheHills = curve(`
  -2600,4300 -1200,4100 -300,4700 600,4100 1300,3500 1500,2900 2050,2650 1800,2150 2050,1750 2650,1800 3300,1600
  3350,1200 2700,1050 2200,650 2050,150 1800,-300 1750,-700 2100,-1050 2000,-1350 2700,-1520 2750,-1900 2000,-2000
  1500,-2500 1450,-3100 600,-3600 -300,-4500 -1100,-4200 -2600,-4000`);
const lowland = polygon(roughened(footOfTheHills, 30));
export const PLAIN = overlap(LAND, lowland);
export const HILLS = without(LAND, lowland);
