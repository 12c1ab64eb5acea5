import type { Unsubscribe } from "@/utils/signal";

interface StepReader {
  /** The earliest instant that the source still knows about. */
  reachesBackTo: (now: number) => Promise<number>;
  /** Steps walked from `from` up to `to`, within one city day. Rejects when the source cannot be read just now. */
  stepsBetween: (from: number, to: number) => Promise<number>;
}

/** HealthKit or Health Connect, with a watch and the phone merged and typed-in steps left out. */
export interface HealthSteps extends StepReader {
  /** Opens the place where the walker can allow reading steps. */
  openSettings: () => Promise<void>;
}

interface StepRecorder {
  /** Keeps running, under this notification, after the app is closed and after the phone restarts. */
  start: (notification: { title: string; text: string }) => Promise<void>;
  stop: () => Promise<void>;
  /** Stops, and forgets all readings. */
  erase: () => Promise<void>;
}

export interface MotionSteps extends StepReader {
  /** A cue that the count has moved. It carries no number: the history is the only count. */
  onMove: (listener: () => void) => Unsubscribe;
  /** Present on Android, whose sensor has no history of its own. */
  recorder?: StepRecorder;
}
