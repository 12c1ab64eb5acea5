import type { Unsubscribe } from "@/utils/signal";

export interface Clock {
  now: () => number;
  /** Calls back once. Timers stand still while the app is suspended. */
  after: (delayMs: number, callback: () => void) => Unsubscribe;
}
