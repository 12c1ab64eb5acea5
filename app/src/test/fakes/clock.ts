import type { Clock } from "@/services/clock";

export function createFakeClock(start: number) {
  const timers = new Set<{ dueAt: number; callback: () => void }>();
  let now = start;

  function runDueTimers() {
    for (const timer of [...timers]) {
      if (timer.dueAt <= now && timers.delete(timer)) timer.callback();
    }
  }

  const clock: Clock = {
    now: () => now,
    after(delayMs, callback) {
      const timer = { dueAt: now + delayMs, callback };
      timers.add(timer);
      if (delayMs <= 0) void Promise.resolve().then(runDueTimers);
      return () => void timers.delete(timer);
    },
  };

  function advance(ms: number) {
    now += ms;
    runDueTimers();
  }

  return { ...clock, advance, set: (instant: number) => advance(instant - now) };
}
