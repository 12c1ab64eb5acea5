import { offsetPosition, type LatLng } from "@machiayumi/contract";

/** Metres east and north of the middle of the town's bounds. */
export interface Point {
  x: number;
  y: number;
}

const ORIGIN: LatLng = { lat: 33.025, lng: 130.43 };

/** Reads "x,y". */
export function point(text: string): Point {
  const [x = NaN, y = NaN] = text.split(",").map(Number);
  if (Number.isNaN(x + y)) throw new Error(`"${text}" is not a point.`);
  return { x, y };
}

/** Reads "x,y x,y …", as SVG writes a polyline. */
export function points(text: string): Point[] {
  return text.trim().split(/\s+/).map(point);
}

export function positionOf({ x, y }: Point): LatLng {
  const { lat, lng } = offsetPosition(ORIGIN, { eastM: x, northM: y });
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(b.x - a.x, b.y - a.y);
}

/** Radians anticlockwise from east, like every angle here. */
export function direction(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function moved({ x, y }: Point, angle: number, metres: number): Point {
  return { x: x + Math.cos(angle) * metres, y: y + Math.sin(angle) * metres };
}

export function rotated({ x, y }: Point, angle: number): Point {
  return { x: x * Math.cos(angle) - y * Math.sin(angle), y: x * Math.sin(angle) + y * Math.cos(angle) };
}

export function between(a: Point, b: Point, share: number): Point {
  return { x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share };
}
