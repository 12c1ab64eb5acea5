import { haversineM, type LatLng, type Spot } from "@machiayumi/contract";
import { positionBetween } from "@/utils/position-between";

const REACH_M = 60;
const STEP_M = 20;
/** Wider than the reach anywhere in Japan, so a spot within reach is in the same cell or a neighbouring one. */
const CELL_DEG = 0.001;
const NEIGHBOURS = [-1, 0, 1];

function cellOf({ lat, lng }: LatLng, cellsNorth = 0, cellsEast = 0): string {
  return `${Math.floor(lat / CELL_DEG) + cellsNorth} ${Math.floor(lng / CELL_DEG) + cellsEast}`;
}

/** Evenly spaced, whether the path has a point at every corner or at every metre. */
function stepsAlong(path: readonly LatLng[]): LatLng[] {
  const steps = path.slice(0, 1);
  for (const next of path) {
    let last = steps.at(-1) ?? next;
    while (haversineM(last, next) >= STEP_M) {
      last = positionBetween(last, next, STEP_M / haversineM(last, next));
      steps.push(last);
    }
  }
  return [...steps, ...path.slice(-1)];
}

/** The spots within about 60 m of a path, in the order that a walker comes to them. */
export function spotsAlong(path: readonly LatLng[], spots: readonly Spot[]): Spot[] {
  const cells = new Map<string, Spot[]>();
  for (const spot of spots) {
    const cell = cellOf(spot);
    cells.set(cell, [...(cells.get(cell) ?? []), spot]);
  }
  const spotsAround = (step: LatLng) =>
    NEIGHBOURS.flatMap((north) => NEIGHBOURS.flatMap((east) => cells.get(cellOf(step, north, east)) ?? []));

  const met = stepsAlong(path).flatMap((step) => spotsAround(step).filter((spot) => haversineM(step, spot) <= REACH_M));
  return [...new Set(met)];
}
