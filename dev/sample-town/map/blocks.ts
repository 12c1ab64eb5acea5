import type { Line } from "./geometry/lines.ts";
import { point, rotated } from "./geometry/points.ts";
import { area, centreOf, contains, linesInside, pieces, strip, without, type Shape } from "./geometry/shapes.ts";
import { districtAt, remoteness, type Pattern } from "./plan/districts.ts";
import { SCHOOLS, type Named } from "./plan/names.ts";
import { chance, randomBetween } from "./random.ts";

/** Streets cut the land with a hairline, so that each lane reaches the middle of the street that it joins. */
export const CUT_WIDTH_M = 0.2;

const LARGEST_FIELD_M2 = 45_000;
const LARGEST_SCHOOL_M2 = 32_000;
const PLAYGROUND_SHARE = 0.025;

export interface Block {
  use: "houses" | "field" | "playground" | "school";
  shape: Shape;
  school?: Named;
}

export interface Layout {
  lanes: Line[];
  blocks: Block[];
}

/** How far a shape reaches in the direction of `angle`, and how many blocks of `blockM` fit in that. */
function spanOf(shape: Shape, angle: number, blockM: number) {
  const reaches = shape.flat().map((corner) => rotated(corner, -angle).x);
  const start = Math.min(...reaches);
  const lengthM = Math.max(...reaches) - start;
  return { angle, blockM, lengthM, middle: start + lengthM / 2, blocks: lengthM / blockM };
}

/** A straight line across the shape's longer side, unless the shape is already the size of a block. */
function nextLane(shape: Shape, angle: number, pattern: Pattern): Line | undefined {
  const [span] = [spanOf(shape, angle, pattern.blockLengthM), spanOf(shape, angle + Math.PI / 2, pattern.blockDepthM)]
    .filter(({ blocks }) => blocks > 1.55)
    .sort((a, b) => b.lengthM - a.lengthM);
  if (!span) return undefined;
  const x =
    pattern.crookedness === 0
      ? Math.round(span.middle / span.blockM) * span.blockM
      : span.middle + randomBetween(-0.13, 0.13) * span.lengthM;
  return [-10_000, 10_000].map((y) => rotated({ x, y }, span.angle));
}

/** Schools and fields are larger than a block of houses, so they are claimed before the lanes get that fine. */
function largeBlock(shape: Shape): Block | undefined {
  const size = area(shape);
  if (size > LARGEST_FIELD_M2) return undefined;
  const school = SCHOOLS.find(({ at }) => contains(shape, point(at)));
  if (school) return size < LARGEST_SCHOOL_M2 ? { use: "school", shape, school } : undefined;
  return remoteness(centreOf(shape)) > randomBetween(0.95, 1.35) ? { use: "field", shape } : undefined;
}

function merged(layouts: Layout[]): Layout {
  return { lanes: layouts.flatMap(({ lanes }) => lanes), blocks: layouts.flatMap(({ blocks }) => blocks) };
}

function divide(shape: Shape, angle: number): Layout {
  const claimed = largeBlock(shape);
  if (claimed) return { lanes: [], blocks: [claimed] };

  const { pattern } = districtAt(centreOf(shape));
  const lane = nextLane(shape, angle, pattern);
  if (!lane) return { lanes: [], blocks: [{ use: chance(PLAYGROUND_SHARE) ? "playground" : "houses", shape }] };

  const sides = pieces(without(shape, strip(lane, CUT_WIDTH_M)));
  return merged([
    { lanes: linesInside([lane], shape), blocks: [] },
    ...sides.map((side) => divide(side, angle + randomBetween(-1, 1) * pattern.crookedness)),
  ]);
}

/** Halves each quarter with a lane, and each half again, until only blocks are left. */
export function layOut(quarters: Shape[]): Layout {
  return merged(quarters.map((quarter) => divide(quarter, districtAt(centreOf(quarter)).gridAngle)));
}
