import { cityDateOf, MINUTE_MS, SECOND_MS } from "@machiayumi/contract";
import type { Session } from "@/domain/session/session";
import { repeat } from "@/domain/sync/repeat";
import { logFailure } from "@/utils/errors";
import type { Unsubscribe } from "@/utils/signal";
import { readRecentDays, readToday } from "./read-steps";

const TICK_MS = 2 * SECOND_MS;
// A watch's steps come with no cue.
const AT_REST_MS = MINUTE_MS;
const AFTER_FAILURE_MS = MINUTE_MS;

/** Keeps today's count rising while the app is on screen. */
export function followSteps(session: Session, { sensorAllowed }: { sensorAllowed: boolean }): Unsubscribe {
  const { clock, motion } = session;
  let lastReadAt = clock.now();
  let hasMoved = false;

  const ticks = repeat(clock, async () => {
    const now = clock.now();
    if (!hasMoved && Math.abs(now - lastReadAt) < AT_REST_MS) return TICK_MS;

    // The first read after midnight also collects yesterday's last steps.
    const read = cityDateOf(now) === cityDateOf(lastReadAt) ? readToday : readRecentDays;
    lastReadAt = now;
    hasMoved = false;
    const allAnswered = await read(session).catch(logFailure);
    return allAnswered ? TICK_MS : AFTER_FAILURE_MS;
  });

  // Listening without the permission would raise iOS's prompt before its reason has been given.
  const stopListening = sensorAllowed ? motion.onMove(() => (hasMoved = true)) : undefined;
  return () => {
    stopListening?.();
    ticks.stop();
  };
}
