import { HOUR_MS, MINUTE_MS } from "@machiayumi/contract";
import type { Walk } from "@/storage/walks";

export function minutesOf({ startedAt, endedAt }: Pick<Walk, "startedAt" | "endedAt">): number {
  return Math.max(1, Math.round((endedAt - startedAt) / MINUTE_MS));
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

/** As on a stopwatch: 07:05, and 1:07:05 from the first hour on. */
export function stopwatchText(elapsedMs: number): string {
  const time = new Date(Math.max(0, elapsedMs)).toISOString().slice(11, 19);
  return time.replace(/^00:|^0/, "");
}
