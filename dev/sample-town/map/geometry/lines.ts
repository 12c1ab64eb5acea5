import { between, direction, distance, moved, points, type Point } from "./points.ts";

export type Line = Point[];

const CURVE_STEP_M = 25;

export function segments(line: Line): [Point, Point][] {
  return line.slice(1).map((end, index) => [line[index] ?? end, end]);
}

export function distanceToLine(line: Line, from: Point): number {
  const distances = segments(line).map(([a, b]) => {
    const share = ((from.x - a.x) * (b.x - a.x) + (from.y - a.y) * (b.y - a.y)) / distance(a, b) ** 2;
    return distance(from, between(a, b, share > 0 ? Math.min(share, 1) : 0));
  });
  return Math.min(...distances);
}

function headingAt(line: Line, index: number): number {
  const before = line[index - 1] ?? line[index];
  const after = line[index + 1] ?? line[index];
  return before && after ? direction(before, after) : 0;
}

/** Even shares from 0 up to 1, about `stepM` apart on the way from `start` to `end`. */
function shares(start: Point, end: Point, stepM: number): number[] {
  const count = Math.ceil(distance(start, end) / stepM);
  return Array.from({ length: count }, (_, step) => step / count);
}

function onBezier(controls: Line, share: number): Line {
  if (controls.length === 1) return controls;
  const fewerControls = segments(controls).map(([a, b]) => between(a, b, share));
  return onBezier(fewerControls, share);
}

/** The points at these shares of the way along a Bézier curve. */
export function bezier(controls: Line, atShares: number[]): Line {
  return atShares.flatMap((share) => onBezier(controls, share));
}

/** A smooth line that passes exactly through each of the points. */
export function curve(through: string): Line {
  const knots = points(through);
  const smooth = segments(knots).flatMap(([start, end], index) => {
    const pull = distance(start, end) / 3;
    const leaving = moved(start, headingAt(knots, index), pull);
    const arriving = moved(end, headingAt(knots, index + 1), -pull);
    return bezier([start, leaving, arriving, end], shares(start, end, CURVE_STEP_M));
  });
  return [...smooth, ...knots.slice(-1)];
}

export function everyMetre(line: Line): Line {
  return segments(line).flatMap(([start, end]) => shares(start, end, 1).map((share) => between(start, end, share)));
}

/** The line that runs to the left of this one. */
export function beside(line: Line, metresAt: (point: Point) => number): Line {
  return line.map((point, index) => moved(point, headingAt(line, index) + Math.PI / 2, metresAt(point)));
}

/** Gives a drawn curve the unevenness of a shore or the edge of a wood. */
export function roughened(line: Line, metres: number): Line {
  const ripple = (along: number) => (Math.sin(along / 97) + Math.sin(along / 41) / 2) * metres;
  return line.map(({ x, y }) => ({ x: x + ripple(y + x / 3), y: y + ripple(x - y / 3) }));
}
