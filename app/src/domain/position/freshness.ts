import { SECOND_MS } from "@machiayumi/contract";
import type { Clock } from "@/services/clock";
import type { Fix } from "@/services/location";
import type { Signal } from "@/utils/signal";

// A phone's first report is often a remembered position, from wherever it last looked.
const FIX_LIFETIME_MS = 15 * SECOND_MS;
// A timer may fire a little before the clock says that it is due.
const TIMER_SLACK_MS = 100;

const remainingMs = (fix: Fix | null, clock: Clock) => (fix ? fix.t + FIX_LIFETIME_MS - clock.now() : 0);

export function isFresh(fix: Fix | null, clock: Clock): boolean {
  return remainingMs(fix, clock) > 0;
}

/** Announces the moment that a fix goes stale. */
export function freshnessOf(fix: Fix | null, clock: Clock): Signal<boolean> {
  return {
    get: () => isFresh(fix, clock),
    subscribe: (listener) => clock.after(remainingMs(fix, clock) + TIMER_SLACK_MS, () => listener(false)),
  };
}
