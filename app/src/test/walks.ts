import { city, haversineM, offsetPosition, pathLengthM, SECOND_MS, type LatLng } from "@machiayumi/contract";
import { endPoint, filterFixes } from "@/domain/footprints/walk-filter";
import type { Fix } from "@/services/location";
import { positionBetween } from "@/utils/position-between";

const STROLL_M_PER_S = 1.25;

export const northOfCentre = (northM: number) => offsetPosition(city.centre, { northM });

function positionAlong([from = city.centre, ...rest]: readonly LatLng[], metres: number): LatLng {
  let remainingM = metres;
  for (const to of rest) {
    const legM = haversineM(from, to);
    if (remainingM < legM) return positionBetween(from, to, remainingM / legM);
    remainingM -= legM;
    from = to;
  }
  return from;
}

/** A fix for each second of a steady walk along `path`. */
export function fixesAlong(path: readonly LatLng[], { startAt = 0, pace = STROLL_M_PER_S, accuracyM = 8 } = {}): Fix[] {
  return Array.from({ length: Math.round(pathLengthM(path) / pace) + 1 }, (_, second) => ({
    ...positionAlong(path, second * pace),
    t: startAt + second * SECOND_MS,
    accuracyM,
  }));
}

/** A fix for each second of sitting still. */
export function fixesAtRest(place: LatLng, { startAt = 0, seconds = 0, accuracyM = 8 }): Fix[] {
  return Array.from({ length: seconds + 1 }, (_, second) => ({ ...place, t: startAt + second * SECOND_MS, accuracyM }));
}

/** The distance of a finished walk made of these fixes. */
export function filteredDistanceM(fixes: readonly Fix[]): number {
  const { state } = filterFixes(null, fixes);
  return state ? endPoint(state).distanceM : 0;
}
