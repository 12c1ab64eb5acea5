import type { Language } from "@machiayumi/contract";
import type { Unsubscribe } from "@/utils/signal";

export interface System {
  appVersion: string;
  preferredLanguage: () => Language;
  randomUuid: () => string;
  hideSplash: () => void;
  openSettings: () => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  /** Reports each link into the app, beginning with the one that launched it. */
  onLink: (listener: (url: string) => void) => Unsubscribe;
}
