import type { Clock } from "@/services/clock";

const OUT_OF_VIEW_MS = 1500;

/**
 * The camera reports a code many times a second. The gate lets one code through at a time, and the same one again
 * only after it has been out of view.
 */
export function createCodeGate(clock: Clock) {
  const admittedLastSeenAt = new Map<string, number>();
  let isOpen = true;

  return {
    admits(text: string): boolean {
      const isStillInView = clock.now() - (admittedLastSeenAt.get(text) ?? -Infinity) <= OUT_OF_VIEW_MS;
      if (isStillInView || isOpen) admittedLastSeenAt.set(text, clock.now());
      if (isStillInView || !isOpen) return false;
      isOpen = false;
      return true;
    },
    reopen: () => {
      isOpen = true;
    },
  };
}
