import { city } from "../city.ts";
import type { LatLng } from "../geo.ts";

export type Bounds = typeof city.bounds;

/** The smallest box around one or more places. */
export function boundsOf(places: readonly LatLng[]): Bounds {
  const bounds = { west: 180, south: 90, east: -180, north: -90 };
  for (const { lat, lng } of places) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function isInCity({ lat, lng }: LatLng): boolean {
  const { west, south, east, north } = city.bounds;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
