import type { LatLng } from "@machiayumi/contract";

/** The position a `share` of the way, from 0 to 1. Treats the ground as flat, which holds across a city. */
export function positionBetween(from: LatLng, to: LatLng, share: number): LatLng {
  return { lat: from.lat + (to.lat - from.lat) * share, lng: from.lng + (to.lng - from.lng) * share };
}
