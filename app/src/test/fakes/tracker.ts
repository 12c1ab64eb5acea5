import type { Clock } from "@/services/clock";
import type { Fix } from "@/services/location";
import type { Tracker } from "@/services/tracker";
import { logFailure } from "@/utils/errors";
import type { FakeLocation } from "./location";
import type { Memory } from "./memory";

/** While it runs, it delivers each move of the fake phone, whether or not the app is open. */
export function createFakeTracker(clock: Clock, location: FakeLocation, memory: Memory) {
  /** Null while the tracker is stopped. */
  const notification = memory<{ title: string; body: string } | null>("trackerNotification", null);
  const isRunning = () => notification.get() !== null;
  let receive: ((fixes: Fix[]) => Promise<unknown>) | undefined;

  async function deliver(fixes: Fix[]) {
    if (isRunning()) await receive?.(fixes);
  }
  location.position.subscribe((position) => void deliver([{ ...position, t: clock.now() }]).catch(logFailure));

  const tracker: Tracker = {
    deliverTo: (receiver) => void (receive = receiver),
    start: async (texts) => notification.set(texts),
    stop: async () => notification.set(null),
  };
  return { ...tracker, notification, isRunning, deliver };
}
