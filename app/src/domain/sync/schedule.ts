import { HOUR_MS, MINUTE_MS } from "@machiayumi/contract";
import type { Session } from "@/domain/session/session";
import type { Unsubscribe } from "@/utils/signal";
import { syncEverything } from "./sync";

/** Syncs now, then hourly and when the connection returns. After a failure it tries sooner, and backs off. */
export function keepSynced(session: Session): Unsubscribe {
  let cancelNext: Unsubscribe | undefined;
  let stopped = false;
  let failures = 0;

  async function run() {
    failures = (await syncEverything(session)) ? 0 : failures + 1;
    cancelNext?.();
    if (stopped) return;
    const delay = failures === 0 ? HOUR_MS : Math.min(HOUR_MS, MINUTE_MS * 2 ** (failures - 1));
    cancelNext = session.clock.after(delay, () => void run());
  }

  void run();
  const stopListening = session.online.subscribe((isOnline) => {
    if (isOnline) void run();
  });
  return () => {
    stopped = true;
    stopListening();
    cancelNext?.();
  };
}
