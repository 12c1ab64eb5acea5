import type { Announcement, PushAddress } from "@machiayumi/contract";
import type { BackgroundCheck } from "@/services/background-check";
import type { PermissionState } from "@/services/permissions";
import type { NoticeEvent, PushService } from "@/services/push";
import { createEmitter, createSignal, type Signal, type WritableSignal } from "@/utils/signal";
import type { Memory } from "./memory";

export function createFakePush(
  permission: Signal<PermissionState>,
  foreground: WritableSignal<boolean>,
  memory: Memory,
) {
  /** The notifications on the phone's list, oldest first. */
  const shown = memory<Announcement[]>("notifications", []);
  /** Null, as in a build with no push credentials, until it is set. */
  const address = createSignal<PushAddress | null>(null);
  const arrivals = createEmitter<NoticeEvent>();
  const taps = createEmitter<NoticeEvent>();
  let unheardTap: NoticeEvent | null = null;

  const remove = (noticeId: string) => shown.set(shown.get().filter((other) => other.noticeId !== noticeId));

  function deliver(announcement: Announcement) {
    if (permission.get() !== "granted") return;
    shown.set([...shown.get(), announcement]);
    if (foreground.get()) arrivals.emit({ noticeId: announcement.noticeId });
  }

  function tap(noticeId: string) {
    remove(noticeId);
    foreground.set(true);
    if (taps.listenerCount() === 0) unheardTap = { noticeId };
    taps.emit({ noticeId });
  }

  const push: PushService = {
    register: async () => address.get(),
    onTokenChange: (handler) =>
      address.subscribe((changed) => {
        if (changed) handler(changed);
      }),
    onReceive: arrivals.subscribe,
    onTap(handler) {
      if (unheardTap) handler(unheardTap);
      unheardTap = null;
      return taps.subscribe(handler);
    },
    show: async (announcement) => deliver(announcement),
    dismiss: async (noticeId) => remove(noticeId),
    dismissAll: async () => shown.set([]),
  };
  return { ...push, shown, address, deliver, tap };
}

export function createFakeBackgroundCheck() {
  const isStarted = createSignal(false);
  const check: BackgroundCheck = { start: async () => isStarted.set(true), stop: async () => isStarted.set(false) };
  return { ...check, isStarted };
}
