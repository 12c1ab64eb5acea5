import { SECOND_MS } from "@machiayumi/contract";
import type { Services } from "@/services";
import type { Fix } from "@/services/location";

export const FIX_WAIT_MS = 8 * SECOND_MS;
// A phone's first report is often a remembered position, from wherever it last looked.
const MAX_FIX_AGE_MS = 15 * SECOND_MS;
// Sharp enough to tell neighbouring spots apart, so there is no point in waiting for better.
const SHARP_ACCURACY_M = 40;

/** The first sharp, fresh fix. Failing that, the sharpest fresh one after a short wait, or null. */
export async function waitForFix({ clock, location }: Services): Promise<Fix | null> {
  const isFresh = (fix: Fix) => clock.now() - fix.t <= MAX_FIX_AGE_MS;
  const fixes: Fix[] = [];
  const cleanUps: (() => void)[] = [];

  await new Promise<void>((finish) => {
    const collect = (fix: Fix) => {
      fixes.push(fix);
      if (isFresh(fix) && fix.accuracyM <= SHARP_ACCURACY_M) finish();
    };
    cleanUps.push(clock.after(FIX_WAIT_MS, finish), location.watch(collect));
  });
  cleanUps.forEach((cleanUp) => cleanUp());

  return fixes.filter(isFresh).sort((a, b) => a.accuracyM - b.accuracyM || b.t - a.t)[0] ?? null;
}
