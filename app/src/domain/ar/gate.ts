import { bearingDeg, haversineM, type ArAsset, type Spot } from "@machiayumi/contract";
import type { Fix } from "@/services/location";

const WORST_ACCURACY_M = 30;

type Gate = "open" | "tooFar" | "locating";

/** The latest fix, and whether the walker can still be taken to be there. */
export type Whereabouts = Fix & { isFresh: boolean };

export interface ArPlace {
  spot: Spot;
  asset: ArAsset;
  gate: Gate;
  /** From the walker to the spot. Null until there is a fix. */
  way: { distanceM: number; bearingDeg: number } | null;
}

function gateAt(distanceM: number, radiusM: number, me: Whereabouts): Gate {
  if (!me.isFresh) return "locating";
  if (me.accuracyM <= WORST_ACCURACY_M) return distanceM <= radiusM ? "open" : "tooFar";
  // A rough fix cannot show that the walker is there, but it can show that they are not.
  return distanceM - me.accuracyM > radiusM ? "tooFar" : "locating";
}

function placeOf(spot: Spot, asset: ArAsset, me: Whereabouts | null): ArPlace {
  if (!me) return { spot, asset, gate: "locating", way: null };
  // Whole metres, so that the gate agrees with the distance on screen.
  const distanceM = Math.round(haversineM(me, spot));
  const way = { distanceM, bearingDeg: bearingDeg(me, spot) };
  return { spot, asset, gate: gateAt(distanceM, asset.triggerRadiusM, me), way };
}

function openThenNearest(a: ArPlace, b: ArPlace): number {
  return Number(b.gate === "open") - Number(a.gate === "open") || (a.way?.distanceM ?? 0) - (b.way?.distanceM ?? 0);
}

/** Every artwork whose spot is published: first those that can be started here, then the nearest. */
export function arPlaces(spots: Spot[], assets: ArAsset[], me: Whereabouts | null): ArPlace[] {
  const spotsById = new Map(spots.map((spot) => [spot.id, spot]));
  return assets
    .flatMap((asset) => {
      const spot = spotsById.get(asset.spotId);
      return spot ? [placeOf(spot, asset, me)] : [];
    })
    .sort(openThenNearest);
}

const COMPASS_POINTS = ["n", "ne", "e", "se", "s", "sw", "w", "nw"] as const;

export function compassPoint(degrees: number) {
  return COMPASS_POINTS[Math.round(degrees / 45)] ?? "n";
}
