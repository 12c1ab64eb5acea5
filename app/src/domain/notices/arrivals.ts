import { isNews } from "@machiayumi/contract";
import type { Sql } from "@/services/database";
import { listContent } from "@/storage/content";
import { markAllKnown, markRead } from "@/storage/notice-marks";

interface Sync {
  isFirst: boolean;
  isOnScreen: boolean;
  now: number;
}

/** Part of a content sync's transaction. It settles which of the notices need no notification. */
export async function markArrivedNotices(sql: Sql, { isFirst, isOnScreen, now }: Sync): Promise<void> {
  if (isFirst || isOnScreen) await markAllKnown(sql);
  if (!isFirst) return;

  // A new walker should not have to clear years of dots.
  const notices = await listContent(sql, "notices");
  const oldIds = notices.filter((notice) => !isNews(notice, now)).map(({ id }) => id);
  await markRead(sql, oldIds);
}
