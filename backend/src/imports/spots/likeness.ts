import { haversineM, tidyLine, type LatLng } from "@machiayumi/contract";
import type { Listing } from "./read-spot-list.ts";

/** A listing in the forms that are compared, which survive retyping and a trip through Excel. */
export interface Traits extends LatLng {
  id: string;
  name: string;
  place: string;
  description: string;
  /** No other row of the same list has this name. Many rows may be called 公衆トイレ. */
  isOnlyOfName: boolean;
  /** Where the row is in its list. */
  index: number;
}

const NEARBY_M = 500;
/** About a metre. */
const PLACE_DECIMALS = 5;

export function gridCell({ lat, lng }: LatLng, decimals: number): string {
  return `${Math.round(lat * 10 ** decimals)},${Math.round(lng * 10 ** decimals)}`;
}

export function traitsOf(rows: { listing: Listing }[]): Traits[] {
  const traits = rows.map(({ listing }, index) => ({
    id: tidyLine(listing.rowId).replace(/^0+(?=\d)|\.0+$/g, ""),
    name: tidyLine(listing.name).replaceAll(" ", "").toLowerCase(),
    place: gridCell(listing, PLACE_DECIMALS),
    lat: listing.lat,
    lng: listing.lng,
    description: listing.description ?? "",
    isOnlyOfName: false,
    index,
  }));
  for (const [first, second] of Map.groupBy(traits, ({ name }) => name).values()) {
    if (first && !second) first.isOnlyOfName = true;
  }
  return traits;
}

export function areNearby(a: Traits, b: Traits): boolean {
  return haversineM(a, b) <= NEARBY_M;
}

/** As 中央図書館 and 潮凪市立中央図書館 are. */
export function areNamedAlike(a: Traits, b: Traits): boolean {
  return a.name.includes(b.name) || b.name.includes(a.name);
}
