/** The only source of the time. Tests and the preview hand in one that they can move. */
export interface Clock {
  /** Milliseconds since 1970. */
  now: () => number;
}

export const systemClock: Clock = { now: () => Date.now() };
