import type { Fix } from "../location";

/** Positions that keep coming with the screen off. Once started, it runs until stopped, even across a restart. */
export interface Tracker {
  /** Call it once, as the app loads. The phone keeps the app awake until `receive` has settled. */
  deliverTo: (receive: (fixes: Fix[]) => Promise<unknown>) => void;
  /** Starts afresh, also when it is running. The app must be on screen. Android shows `notification` throughout. */
  start: (notification: { title: string; body: string }) => Promise<void>;
  /** Does nothing when it is not running. */
  stop: () => Promise<void>;
}
