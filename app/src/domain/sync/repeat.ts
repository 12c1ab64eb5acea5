import type { Clock } from "@/services/clock";
import type { Unsubscribe } from "@/utils/signal";

/** Runs `job` now, and again after the delay that it gives each time. `job` must not reject. */
export function repeat(clock: Clock, job: () => number | Promise<number>) {
  let cancelNext: Unsubscribe | undefined;
  let isStopped = false;

  async function run() {
    const delayMs = await job();
    cancelNext?.();
    if (!isStopped) cancelNext = clock.after(delayMs, runNow);
  }

  function runNow() {
    void run();
  }

  function stop() {
    isStopped = true;
    cancelNext?.();
  }

  runNow();
  return { runNow, stop };
}
