import { SECOND_MS } from "@machiayumi/contract";
import { isFresh } from "@/domain/position/freshness";
import type { Services } from "@/services";
import type { Fix } from "@/services/location";

export const FIX_WAIT_MS = 8 * SECOND_MS;
// Sharp enough to tell neighbouring spots apart, so there is no point in waiting for better.
const SHARP_ACCURACY_M = 40;

/** The first sharp, fresh fix. Failing that, the sharpest fresh one after a short wait, or null. */
export async function waitForFix({ clock, location }: Services): Promise<Fix | null> {
  const fixes: Fix[] = [];
  const cleanUps: (() => void)[] = [];

  await new Promise<void>((finish) => {
    const collect = (fix: Fix) => {
      fixes.push(fix);
      if (isFresh(fix, clock) && fix.accuracyM <= SHARP_ACCURACY_M) finish();
    };
    cleanUps.push(clock.after(FIX_WAIT_MS, finish), location.watch(collect));
  });
  cleanUps.forEach((cleanUp) => cleanUp());

  const fresh = fixes.filter((fix) => isFresh(fix, clock));
  return fresh.sort((a, b) => a.accuracyM - b.accuracyM || b.t - a.t)[0] ?? null;
}
