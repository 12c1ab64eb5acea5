import type { Notice } from "@machiayumi/contract";
import type { Session } from "@/domain/session/session";
import { markRead } from "@/storage/notice-marks";
import { logFailure } from "@/utils/errors";

export interface ListedNotice extends Notice {
  read: boolean;
}

/** Newest first. */
export function listNotices(notices: Notice[], readIds: string[]): ListedNotice[] {
  const read = new Set(readIds);
  return notices
    .map((notice) => ({ ...notice, read: read.has(notice.id) }))
    .sort((a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt));
}

export function countUnread(noticeIds: string[], readIds: string[]): number {
  const read = new Set(readIds);
  return noticeIds.filter((id) => !read.has(id)).length;
}

/** Marks notices read, and takes their notifications off the phone's list. */
export async function readNotices({ db, push }: Session, noticeIds: string[]): Promise<void> {
  await markRead(db, noticeIds);
  await Promise.all(noticeIds.map((id) => push.dismiss(id))).catch(logFailure);
}
