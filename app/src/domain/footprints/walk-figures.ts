import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@machiayumi/contract";
import type { Walk } from "@/storage/walks";

/** Counted between the clock times that are shown beside it, so that the two agree. */
export function minutesOf({ startedAt, endedAt }: Walk): number {
  return Math.max(1, Math.floor(endedAt / MINUTE_MS) - Math.floor(startedAt / MINUTE_MS));
}

export function kmPerHour({ startedAt, endedAt, distanceM }: Walk): number {
  return endedAt > startedAt ? distanceM / 1000 / ((endedAt - startedAt) / HOUR_MS) : 0;
}

export function totalsOf(walks: readonly Walk[]) {
  return {
    distanceM: walks.reduce((total, walk) => total + walk.distanceM, 0),
    minutes: walks.reduce((total, walk) => total + minutesOf(walk), 0),
  };
}

/** Minutes and seconds, and from the first hour on, hours and minutes. */
export function elapsedParts(elapsedMs: number): { value: number; unit: "hour" | "minute" | "second" }[] {
  const whole = (unitMs: number) => Math.floor(Math.max(0, elapsedMs) / unitMs);
  const minutes = { value: whole(MINUTE_MS) % 60, unit: "minute" } as const;
  return elapsedMs < HOUR_MS
    ? [minutes, { value: whole(SECOND_MS) % 60, unit: "second" }]
    : [{ value: whole(HOUR_MS), unit: "hour" }, minutes];
}
