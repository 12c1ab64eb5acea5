import { haversineM, type LatLng, type Route } from "@machiayumi/contract";

export type Polyline = Route["polyline"];

export function placesOf(polyline: Polyline): LatLng[] {
  return polyline.map(([lat, lng]) => ({ lat, lng }));
}

/** Six decimals are about 10 cm. */
export function rounded({ lat, lng }: LatLng): LatLng {
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

function indexOfLeast(values: number[]): number {
  return values.indexOf(Math.min(...values));
}

export function nearestPointIndex(points: LatLng[], place: LatLng): number {
  return indexOfLeast(points.map((point) => haversineM(point, place)));
}

/** Where a place goes between two points of the line so that it adds the least detour. */
export function insertionIndex(points: LatLng[], place: LatLng): number {
  const detours = points.map((to, index) => {
    const from = points[index - 1];
    return from ? haversineM(from, place) + haversineM(place, to) - haversineM(from, to) : Infinity;
  });
  return indexOfLeast(detours);
}
