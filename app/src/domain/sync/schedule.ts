import { HOUR_MS, MINUTE_MS } from "@machiayumi/contract";
import type { Session } from "@/domain/session/session";
import type { Unsubscribe } from "@/utils/signal";
import { repeat } from "./repeat";
import { syncEverything } from "./sync";

/** Syncs now, then hourly and when the connection returns. After a failure it tries sooner, and backs off. */
export function keepSynced(session: Session): Unsubscribe {
  let failures = 0;
  const syncs = repeat(session.clock, async () => {
    failures = (await syncEverything(session)) ? 0 : failures + 1;
    return failures === 0 ? HOUR_MS : Math.min(HOUR_MS, MINUTE_MS * 2 ** (failures - 1));
  });
  const stopListening = session.online.subscribe((isOnline) => {
    if (isOnline) syncs.runNow();
  });
  return () => {
    stopListening();
    syncs.stop();
  };
}
