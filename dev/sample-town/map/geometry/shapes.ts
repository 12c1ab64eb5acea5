import * as clipper from "clipper2-ts";
import { ClipType, EndType, FillRule, JoinType, PointInPolygonResult } from "clipper2-ts";
import type { Line } from "./lines.ts";
import { moved, type Point } from "./points.ts";

/** Closed rings: outlines run anticlockwise and holes clockwise. */
export type Shape = Line[];

export function polygon(outline: Line): Shape {
  return union([outline]);
}

export function rectangle(centre: Point, width: number, depth: number, angle: number): Shape {
  const corner = (along: number, across: number) =>
    moved(moved(centre, angle, (along * width) / 2), angle + Math.PI / 2, (across * depth) / 2);
  return [[corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1)]];
}

export function strip(line: Line, width: number): Shape {
  return clipper.inflatePathsD([line], width / 2, JoinType.Miter, EndType.Square);
}

export function union(...shapes: Shape[]): Shape {
  return clipper.unionD(shapes.flat(), FillRule.NonZero);
}

export function without(shape: Shape, ...others: Shape[]): Shape {
  return clipper.differenceD(shape, others.flat(), FillRule.NonZero);
}

export function overlap(a: Shape, b: Shape): Shape {
  return clipper.intersectD(a, b, FillRule.NonZero);
}

/** Negative metres shrink it. */
export function grown(shape: Shape, metres: number): Shape {
  return clipper.inflatePathsD(shape, metres, JoinType.Miter, EndType.Polygon);
}

export function area(shape: Shape): number {
  return clipper.areaPathsD(shape);
}

export function contains(shape: Shape, point: Point): boolean {
  const around = shape.filter((ring) => clipper.pointInPolygonD(point, ring) !== PointInPolygonResult.IsOutside);
  return around.length % 2 === 1;
}

export function centreOf(shape: Shape): Point {
  const { left, right, top, bottom } = clipper.getBoundsPathsD(shape);
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

/** The connected parts of a shape, each an outline followed by its holes. */
export function pieces(shape: Shape): Shape[] {
  const outlines = shape.filter((ring) => clipper.isPositiveD(ring));
  const holes = shape.filter((ring) => !clipper.isPositiveD(ring));
  return outlines.map((outline) => [outline, ...holes.filter((hole) => hole.every((at) => contains([outline], at)))]);
}

function clipLines(clipType: ClipType, lines: Line[], shape: Shape): Line[] {
  const engine = new clipper.ClipperD();
  const clipped: Line[] = [];
  engine.addOpenSubjectPaths(lines);
  engine.addClipPaths(shape);
  engine.execute(clipType, FillRule.NonZero, [], clipped);
  return clipped;
}

export function linesInside(lines: Line[], shape: Shape): Line[] {
  return clipLines(ClipType.Intersection, lines, shape);
}

export function linesOutside(lines: Line[], shape: Shape): Line[] {
  return clipLines(ClipType.Difference, lines, shape);
}

/** Each ring as a line that ends where it began. */
export function edgesOf(shape: Shape): Line[] {
  return shape.map((ring) => [...ring, ...ring.slice(0, 1)]);
}
