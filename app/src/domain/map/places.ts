import { SPOT_CATEGORIES, type LatLng, type Route, type Spot } from "@machiayumi/contract";
import { CATEGORY_ICONS, type IconName } from "@/constants/icons";
import { CUSTOM_SPOT_ICONS } from "@/constants/pins";
import type { MapMarker } from "@/services/map";
import type { CustomSpot } from "@/storage/custom-spots";

/** A spot of the city's, or of the walker's own. */
export type Place = Spot | CustomSpot;
export type PlaceCategory = Place["category"];

export const PLACE_CATEGORIES = [...SPOT_CATEGORIES, "mySpot"] as const;
export const PLACE_CATEGORY_ICONS: Record<PlaceCategory, IconName> = { ...CATEGORY_ICONS, mySpot: "star" };

export function iconOf(place: Place): IconName {
  return place.category === "mySpot" ? CUSTOM_SPOT_ICONS[place.icon] : CATEGORY_ICONS[place.category];
}

/** With no category chosen, all are shown. */
export function inCategories(places: readonly Place[], chosen: readonly PlaceCategory[]): readonly Place[] {
  return chosen.length === 0 ? places : places.filter(({ category }) => chosen.includes(category));
}

/** To about a metre. Cities list every office of a building at one position. */
const positionKey = ({ lat, lng }: LatLng) => `${Math.round(lat * 1e5)} ${Math.round(lng * 1e5)}`;

export function placesAt(position: LatLng, places: readonly Place[]): Place[] {
  const key = positionKey(position);
  return places.filter((place) => positionKey(place) === key);
}

export function markerOf(place: Place): MapMarker {
  const pin = place.category === "mySpot" ? place.icon : place.category;
  return { id: place.id, lat: place.lat, lng: place.lng, pin, count: 1 };
}

/** One marker for each position, which stands for the first place there and counts the rest. */
export function markersOf(places: readonly Place[]): MapMarker[] {
  const markers = new Map<string, MapMarker>();
  for (const place of places) {
    const key = positionKey(place);
    const marker = markers.get(key);
    if (marker) marker.count += 1;
    else markers.set(key, markerOf(place));
  }
  return [...markers.values()];
}

export function pathOf({ polyline }: Route): LatLng[] {
  return polyline.map(([lat, lng]) => ({ lat, lng }));
}
