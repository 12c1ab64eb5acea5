import { CONTENT_KINDS, contentSchemas, type ContentItems, type ContentKind } from "@machiayumi/contract";
import { getContentChanges } from "@/api/content";
import { unlockReachedPhotos } from "@/domain/album/unlock";
import { markArrivedNotices } from "@/domain/notices/arrivals";
import type { Session } from "@/domain/session/session";
import { withDeadline } from "@/domain/sync/deadline";
import { clearContent, contentCursor, removeContent, saveContent } from "@/storage/content";
import { refreshUnlockedPhotos } from "@/storage/unlocked-photos";
import { oneAtATime } from "@/utils/one-at-a-time";

function readableItems<Kind extends ContentKind>(kind: Kind, items: unknown[]): ContentItems[Kind][] {
  return items.map((item) => contentSchemas[kind].safeParse(item).data).filter((item) => item !== undefined);
}

const applyChanges = oneAtATime(async ({ api, db, clock, foreground, system: { appVersion } }: Session) => {
  const last = await contentCursor.get(db);
  // A new version of the app starts over, because it may read items that the old one had to skip.
  const changes = await getContentChanges(api, last?.appVersion === appVersion ? last.cursor : undefined);

  await db.transaction(async (sql) => {
    if (changes.full) await clearContent(sql);
    await removeContent(sql, changes.removed);
    for (const kind of CONTENT_KINDS) await saveContent(sql, kind, readableItems(kind, changes[kind]));
    await refreshUnlockedPhotos(sql);
    await unlockReachedPhotos(sql, clock.now());
    await markArrivedNotices(sql, { isFirst: last === null, isOnScreen: foreground.get(), now: clock.now() });
    await contentCursor.set(sql, { cursor: changes.cursor, appVersion });
  });
});

/** Brings the cached content up to date. Screens read the cache alone, so a failure leaves them as they were. */
export function syncContent(session: Session): Promise<void> {
  return withDeadline(session.clock, applyChanges(session));
}
