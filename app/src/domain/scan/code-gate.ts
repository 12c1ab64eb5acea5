import type { Clock } from "@/services/clock";

const OUT_OF_VIEW_MS = 1500;

/**
 * The camera reports a code many times a second. The gate lets one code through at a time, and the same one again
 * only after it has been out of view.
 */
export function createCodeGate(clock: Clock) {
  const lastSeenAt = new Map<string, number>();
  let beingHandled: string | null = null;

  return {
    admits(text: string): boolean {
      const isStillInView = clock.now() - (lastSeenAt.get(text) ?? -Infinity) <= OUT_OF_VIEW_MS;
      const isAdmitted = beingHandled === null && !isStillInView;
      if (isAdmitted) beingHandled = text;
      // A code that is waiting its turn is not marked as seen, so it gets through as soon as the gate reopens.
      if (isStillInView || text === beingHandled) lastSeenAt.set(text, clock.now());
      return isAdmitted;
    },
    reopen: () => {
      beingHandled = null;
    },
  };
}
