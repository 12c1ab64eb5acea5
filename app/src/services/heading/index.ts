import type { Unsubscribe } from "@/utils/signal";

/** How the phone is held: radians turned about its Z, X and Y axes, in that order, from lying face up. */
export interface Attitude {
  alpha: number;
  beta: number;
  gamma: number;
  /** Where the phone's right edge points, by the magnetic compass, when all three are 0. Null without a compass. */
  xAxis: "east" | "north" | null;
}

export interface Heading {
  /** About thirty readings a second. Needs no permission. */
  watch: (listener: (attitude: Attitude) => void) => Unsubscribe;
}
