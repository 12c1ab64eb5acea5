import type { PushAddress } from "@machiayumi/contract";
import { syncContent } from "@/domain/content/sync-content";
import { changeProfile, currentProfile } from "@/domain/profile/profile";
import type { Session } from "@/domain/session/session";
import { syncWalker } from "@/domain/sync/sync";
import { markAllKnown } from "@/storage/notice-marks";
import { readWalker } from "@/storage/walker";
import { logFailure } from "@/utils/errors";
import type { Unsubscribe } from "@/utils/signal";

async function saveAddress(session: Session, address: PushAddress | null): Promise<void> {
  const { push: saved } = currentProfile(await readWalker(session.db));
  if (saved?.token === address?.token) return;
  await changeProfile(session, { push: address });
  await syncWalker(session);
}

async function register(session: Session): Promise<void> {
  const address = await session.push.register();
  // An offline phone may get no token, and the one that it had is still good.
  if (address) await saveAddress(session, address);
}

/** The city holds this phone's token for as long as the walker allows notifications. */
function followToken(session: Session, { allowed }: { allowed: boolean }): Unsubscribe | undefined {
  if (!allowed) {
    saveAddress(session, null).catch(logFailure);
    return undefined;
  }
  register(session).catch(logFailure);
  return session.push.onTokenChange((address) => void saveAddress(session, address).catch(logFailure));
}

/** Keeps both ways of delivery ready. It runs while the app is on screen. */
export function followNotices(session: Session, notifications: { allowed: boolean }): Unsubscribe {
  markAllKnown(session.db).catch(logFailure);
  // Also when refused, because the walker can allow notifications without opening the app.
  session.backgroundCheck.start().catch(logFailure);

  const stopFollowingToken = followToken(session, notifications);
  const stopReceiving = session.push.onReceive(() => void syncContent(session).catch(logFailure));
  return () => {
    stopFollowingToken?.();
    stopReceiving();
  };
}
