import { announcementOf, isNews } from "@machiayumi/contract";
import { getDeviceRecord } from "@/api/device";
import { syncContent } from "@/domain/content/sync-content";
import { currentProfile } from "@/domain/profile/profile";
import { findIdentity } from "@/domain/session/identity";
import { createSession, type Session } from "@/domain/session/session";
import type { Services } from "@/services";
import { listUnknownNotices, markKnown } from "@/storage/notice-marks";
import { findWalker, readWalker } from "@/storage/walker";

async function announceNews({ api, clock, db, push }: Session): Promise<void> {
  const news = (await listUnknownNotices(db)).filter((notice) => isNews(notice, clock.now()));
  if (news.length === 0) return;

  // Asked afresh: since the app was last open, the city may have set up a gateway or dropped this phone's token.
  const record = await getDeviceRecord(api);
  const { language } = currentProfile(await readWalker(db));
  for (const notice of news) {
    if (!record?.serverPushes) await push.show(announcementOf(notice, language));
    await markKnown(db, notice.id);
  }
}

/** What the phone wakes the app for. It only reads who the walker is: creating or erasing one is left to a launch. */
export async function checkForNotices(services: Services): Promise<void> {
  const { db, foreground, permissions, secureStore } = services;
  const identity = await findIdentity(secureStore);
  if (!identity || identity.erasing) return;
  if (!(await findWalker(db))?.onboarded) return;
  if ((await permissions.notifications.check()) !== "granted") return;

  // The open app syncs for itself and may delete the walker, so the check gives way to it at any point.
  if (foreground.get()) return;
  const session = createSession(services, identity);
  const stopListening = foreground.subscribe(session.end);
  try {
    await syncContent(session);
    await announceNews(session);
  } finally {
    stopListening();
    session.end();
  }
}
