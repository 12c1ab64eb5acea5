import type { Block } from "./blocks.ts";
import { everyMetre } from "./geometry/lines.ts";
import { between, direction, distance, moved, type Point } from "./geometry/points.ts";
import { centreOf, contains, edgesOf, grown, overlap, rectangle, without, type Shape } from "./geometry/shapes.ts";
import { districtAt, remoteness, type Pattern } from "./plan/districts.ts";
import { chance, randomBetween } from "./random.ts";

type Sizes = Pick<Pattern, "frontageM" | "buildingDepthM">;

const SETBACK_M = 3.5;
const SIDE_GAP_M = 2.4;
const SCHOOL_SIZES: Sizes = { frontageM: [40, 70], buildingDepthM: [14, 24] };
const SCHOOL_BUILDINGS = 3;

/** A building to the left of the frontage, which is the inside of a block. */
function buildingOn(start: Point, end: Point, depthM: number): Shape {
  const angle = direction(start, end);
  const centre = moved(between(start, end, 0.5), angle + Math.PI / 2, depthM / 2 + randomBetween(0.3, 1.8));
  return rectangle(centre, distance(start, end) - SIDE_GAP_M, depthM, angle);
}

/** Goes round the plot and puts up a building wherever one fits. */
function lineWithBuildings(plot: Shape, { frontageM, buildingDepthM }: Sizes): Shape[] {
  const buildings: Shape[] = [];
  const fits = (building: Shape) =>
    building.flat().every((corner) => contains(plot, corner)) && overlap(building, buildings.flat()).length === 0;

  for (const edge of edgesOf(plot).map(everyMetre)) {
    let metre = 0;
    while (metre < edge.length) {
      const frontage = Math.round(randomBetween(...frontageM));
      const [start, end] = [edge[metre], edge[metre + frontage]];
      const isStraight = start && end && distance(start, end) > frontage * 0.95;
      const building = isStraight && buildingOn(start, end, randomBetween(...buildingDepthM));
      if (building && fits(building)) {
        buildings.push(building);
        metre += frontage;
      } else {
        metre += 2;
      }
    }
  }
  return buildings;
}

export function buildingsIn({ use, shape }: Block, keptClear: Shape): Shape[] {
  if (use === "field" || use === "playground") return [];
  const plot = without(grown(shape, -SETBACK_M), keptClear);
  if (use === "school") return lineWithBuildings(plot, SCHOOL_SIZES).slice(0, SCHOOL_BUILDINGS);

  const centre = centreOf(shape);
  const vacantShare = 0.3 * remoteness(centre) ** 2;
  return lineWithBuildings(plot, districtAt(centre).pattern).filter(() => !chance(vacantShare));
}
