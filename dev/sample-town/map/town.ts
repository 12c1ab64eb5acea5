import { PLANNED_SPOTS } from "../spots.ts";
import { CUT_WIDTH_M, layOut, type Layout } from "./blocks.ts";
import { buildingsIn } from "./buildings.ts";
import { curve, segments, type Line } from "./geometry/lines.ts";
import { direction, distance, point, type Point } from "./geometry/points.ts";
import { edgesOf, grown, linesOutside, pieces, rectangle, strip, union, without } from "./geometry/shapes.ts";
import type { Shape } from "./geometry/shapes.ts";
import { BEACH, GREENWAYS, PARKS } from "./plan/grounds.ts";
import { LANDMARK_NAMES } from "./plan/names.ts";
import { MAIN_LINE, STREETS } from "./plan/streets.ts";
import { HILLS, PLAIN } from "./plan/terrain.ts";

export interface Town extends Layout {
  /** The land between the named streets. */
  quarters: Shape[];
  buildings: Shape[];
}

const STREET_WIDTHS_M = { major_road: 20, minor_road: 9, path: 6 };
const RAILWAY_WIDTH_M = 22;

function directionOfNearest(lines: Line[], at: Point): number {
  const nearest = lines.flatMap(segments).reduce((a, b) => (distance(b[0], at) < distance(a[0], at) ? b : a));
  return direction(...nearest);
}

/** The buildings of spots face their street, and stations lie along the railway. */
function landmarkBuildings(streets: Line[]): Shape[] {
  const along = (lines: Line[], at: Point, [width, depth]: [number, number]) =>
    rectangle(at, width, depth, directionOfNearest(lines, at));
  const spots = Object.values(PLANNED_SPOTS).flat();
  const stations = LANDMARK_NAMES.filter(({ kind }) => kind === "station");
  return [
    ...spots.flatMap(({ at, building }) => (building ? [along(streets, point(at), building)] : [])),
    ...stations.map(({ at }) => along([MAIN_LINE], point(at), [150, 48])),
  ];
}

function landForBuilding(): Shape {
  const land = without(PLAIN, PARKS, GREENWAYS, BEACH, strip(MAIN_LINE, RAILWAY_WIDTH_M));
  // Shrinking by more than it grows back drops piers and slivers, and leaves a verge all round.
  return grown(grown(land, -24), 18);
}

/** Fills the plan in with lanes, blocks and buildings. */
export function growTown(): Town {
  const streets = STREETS.map(({ through }) => curve(through));
  const land = landForBuilding();
  const quarters = pieces(without(land, ...streets.map((street) => strip(street, CUT_WIDTH_M))));
  const { lanes, blocks } = layOut(quarters);
  const borderLanes = linesOutside(edgesOf(land), grown(union(HILLS, BEACH), 40));

  const landmarks = landmarkBuildings(streets);
  const forecourts = grown(union(...landmarks), 4);
  const roadways = STREETS.map(({ kind, through }) => strip(curve(through), STREET_WIDTHS_M[kind]));
  const keptClear = union(forecourts, ...roadways);

  return {
    quarters,
    blocks,
    lanes: linesOutside([...lanes, ...borderLanes], forecourts),
    buildings: [...landmarks, ...blocks.flatMap((block) => buildingsIn(block, keptClear))],
  };
}
