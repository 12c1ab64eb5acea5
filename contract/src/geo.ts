import { z } from "zod";

export interface LatLng {
  lat: number;
  lng: number;
}

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function haversineM(a: LatLng, b: LatLng): number {
  const latTerm = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngTerm = Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const chord = latTerm + Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE) * lngTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export function pathLengthM(points: readonly LatLng[]): number {
  return points.reduce((total, point, index) => total + haversineM(points[index - 1] ?? point, point), 0);
}

/** Degrees clockwise from true north, from 0 up to 360. */
export function bearingDeg(from: LatLng, to: LatLng): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lngSpan = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(lngSpan) * Math.cos(toLat);
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngSpan);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Treats the ground as flat, which holds across a city. */
export function offsetPosition(origin: LatLng, { eastM = 0, northM = 0 }): LatLng {
  const metresPerDegree = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
  return {
    lat: origin.lat + northM / metresPerDegree,
    lng: origin.lng + eastM / (metresPerDegree * Math.cos(origin.lat * RADIANS_PER_DEGREE)),
  };
}

export function nearestFirst<Place extends LatLng>(places: readonly Place[], from: LatLng) {
  return places
    .map((place) => ({ place, distanceM: haversineM(from, place) }))
    .sort((a, b) => a.distanceM - b.distanceM);
}

const WALKING_METRES_PER_MINUTE = 4000 / 60;

export function walkingMinutes(lengthM: number): number {
  return Math.max(1, Math.round(lengthM / WALKING_METRES_PER_MINUTE));
}
