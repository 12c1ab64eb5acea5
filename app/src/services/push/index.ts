import type { Announcement, PushAddress } from "@machiayumi/contract";
import type { Unsubscribe } from "@/utils/signal";

export interface NoticeEvent {
  noticeId: string;
}

export interface PushService {
  /** Null when there is no token to be had, as in a build with no push credentials. */
  register: () => Promise<PushAddress | null>;
  onTokenChange: (handler: (address: PushAddress) => void) => Unsubscribe;
  /** Reports a notification that arrives while the app is on screen. */
  onReceive: (handler: (event: NoticeEvent) => void) => Unsubscribe;
  /** Reports each tap once, beginning with the last that nobody heard, such as the one that launched the app. */
  onTap: (handler: (event: NoticeEvent) => void) => Unsubscribe;
  /** Raises a notification from the phone itself. */
  show: (announcement: Announcement) => Promise<void>;
  dismiss: (noticeId: string) => Promise<void>;
  dismissAll: () => Promise<void>;
}
