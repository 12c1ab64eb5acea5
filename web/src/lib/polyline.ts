import { haversineM, type LatLng, type Route } from "@machiayumi/contract";

export type Polyline = Route["polyline"];

export function placesOf(polyline: Polyline): LatLng[] {
  return polyline.map(([lat, lng]) => ({ lat, lng }));
}

/** Six decimals are about 10 cm. */
export function rounded({ lat, lng }: LatLng): LatLng {
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

export function nearestPointIndex(points: LatLng[], place: LatLng): number {
  const distances = points.map((point) => haversineM(point, place));
  return distances.indexOf(Math.min(...distances));
}
