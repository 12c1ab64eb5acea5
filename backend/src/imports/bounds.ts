import { city, type LatLng } from "@machiayumi/contract";

const JAPAN = { south: 20, north: 46, west: 122, east: 154 };

function isWithin(bounds: typeof city.bounds, { lat, lng }: LatLng): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

export function isInJapan(position: LatLng): boolean {
  return isWithin(JAPAN, position);
}

export function isOnCityMap(position: LatLng): boolean {
  return isWithin(city.bounds, position);
}
