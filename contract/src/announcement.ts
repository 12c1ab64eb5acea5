import { DAY_MS } from "./calendar.ts";
import type { Notice } from "./content.ts";
import { type Language, textIn } from "./text.ts";

/** The Android notification channel that the app creates and the server's pushes name. */
export const NOTICE_CHANNEL_ID = "notices";

/** How long a notice is news. An older one is never announced. */
export const NOTICE_NEWS_MS = 7 * DAY_MS;

// With the longest title, this keeps a push well within Apple's and Google's 4 kB.
const EXCERPT_LENGTH = 120;

/** What a notification says of a notice, whether the server or the phone raises it. */
export interface Announcement {
  noticeId: string;
  title: string;
  excerpt: string;
}

export function isNews({ publishedAt }: Notice, now: number): boolean {
  return Date.parse(publishedAt) > now - NOTICE_NEWS_MS;
}

export function announcementOf(notice: Notice, language: Language): Announcement {
  const characters = Array.from(textIn(language, notice, "body").replace(/\s+/g, " "));
  const excerpt = characters.slice(0, EXCERPT_LENGTH).join("") + (characters.length > EXCERPT_LENGTH ? "…" : "");
  return { noticeId: notice.id, title: textIn(language, notice, "title"), excerpt };
}
