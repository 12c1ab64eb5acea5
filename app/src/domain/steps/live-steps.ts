import { cityDateOf, MINUTE_MS, SECOND_MS } from "@machiayumi/contract";
import type { Session } from "@/domain/session/session";
import { logFailure } from "@/utils/errors";
import type { Unsubscribe } from "@/utils/signal";
import { readDaysSince } from "./read-steps";

const WHILE_MOVING_MS = 2 * SECOND_MS;
// A watch's steps come with no cue. This is also how long a source that failed is left alone.
const AT_REST_MS = MINUTE_MS;

/** Keeps today's count rising while the app is on screen. */
export function followSteps(session: Session, { sensorAllowed }: { sensorAllowed: boolean }): Unsubscribe {
  const { clock } = session;
  let lastReadAt = clock.now();
  let pauseMs = 0;
  let moved = false;
  let state: "waiting" | "reading" | "stopped" = "waiting";
  let cancelNext: Unsubscribe | undefined;

  function planNextRead() {
    cancelNext?.();
    const interval = moved ? pauseMs : AT_REST_MS;
    const elapsed = Math.abs(clock.now() - lastReadAt);
    cancelNext = clock.after(Math.max(0, interval - elapsed), () => void read());
  }

  async function read() {
    // The first read after midnight starts at yesterday, and so collects its last steps.
    const from = cityDateOf(Math.min(lastReadAt, clock.now()));
    lastReadAt = clock.now();
    moved = false;
    state = "reading";
    const succeeded = await readDaysSince(session, from).catch(logFailure);
    pauseMs = succeeded ? WHILE_MOVING_MS : AT_REST_MS;
    resume();
  }

  function resume() {
    if (state === "stopped") return;
    state = "waiting";
    planNextRead();
  }

  function onMove() {
    moved = true;
    if (state === "waiting") planNextRead();
  }

  planNextRead();
  // Listening without the permission would raise iOS's prompt before its reason has been given.
  const stopListening = sensorAllowed ? session.motion.onMove(onMove) : undefined;
  return () => {
    state = "stopped";
    stopListening?.();
    cancelNext?.();
  };
}
