import { curve, segments, type Line } from "./geometry/lines.ts";
import { distance, points, type Point } from "./geometry/points.ts";
import { STREETS } from "./plan/streets.ts";

function stretchOfStreet(from: Point, to: Point): Line {
  for (const street of STREETS) {
    const line = curve(street.through);
    const start = line.findIndex((point) => distance(point, from) === 0);
    const end = line.findIndex((point) => distance(point, to) === 0);
    if (start === -1 || end === -1) continue;
    return start < end ? line.slice(start, end + 1) : line.slice(end, start + 1).reverse();
  }
  throw new Error(`No street runs from ${from.x},${from.y} to ${to.x},${to.y}.`);
}

/** The way along the streets from each of these points to the next. */
export function walk(turns: string): Line {
  const corners = points(turns);
  return [...corners.slice(0, 1), ...segments(corners).flatMap(([from, to]) => stretchOfStreet(from, to).slice(1))];
}
