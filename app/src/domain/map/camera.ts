import { city, offsetPosition, type LatLng } from "@machiayumi/contract";
import { boundsOf, type Bounds } from "@machiayumi/contract/map/bounds";
import type { MapCamera, MapPadding } from "@/services/map";

/** Shown around a path's start however short the path is, so that there are streets to recognise. */
const SURROUNDINGS_M = 100;

export function cameraAround(path: readonly LatLng[], padding: MapPadding): MapCamera {
  const start = path[0] ?? city.centre;
  const corners = [-SURROUNDINGS_M, SURROUNDINGS_M].map((m) => offsetPosition(start, { eastM: m, northM: m }));
  return { bounds: boundsOf([...path, ...corners]), padding };
}

/** The city, widened to take in any of `positions` that lie beyond it. */
export function cityAnd(positions: readonly LatLng[]): Bounds {
  const { west, south, east, north } = city.bounds;
  return boundsOf([{ lat: south, lng: west }, { lat: north, lng: east }, ...positions]);
}
