// These are worklets, which run on the UI thread. A worklet is not hoisted, so each comes after those that it calls.

export interface Vector {
  east: number;
  north: number;
  up: number;
}

export const DEGREE = Math.PI / 180;

export function dot(a: Vector, b: Vector): number {
  "worklet";
  return a.east * b.east + a.north * b.north + a.up * b.up;
}

export function cross(a: Vector, b: Vector): Vector {
  "worklet";
  return {
    east: a.north * b.up - a.up * b.north,
    north: a.up * b.east - a.east * b.up,
    up: a.east * b.north - a.north * b.east,
  };
}

/** The unit vector `share` of the way from one unit vector to another that is not its opposite. */
export function blend(from: Vector, to: Vector, share: number): Vector {
  "worklet";
  const east = from.east + (to.east - from.east) * share;
  const north = from.north + (to.north - from.north) * share;
  const up = from.up + (to.up - from.up) * share;
  const length = Math.hypot(east, north, up);
  return { east: east / length, north: north / length, up: up / length };
}
