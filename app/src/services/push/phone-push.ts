import { contentIdSchema, NOTICE_CHANNEL_ID, pushAddressSchema, type PushAddress } from "@machiayumi/contract";
import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  scheduleNotificationAsync,
  type DevicePushToken,
  type Notification,
  type NotificationResponse,
} from "expo-notifications";
import { z } from "zod";
import type { NoticeEvent, PushService } from ".";
import { createNoticeChannel } from "./phone-channel";

const noticeEventSchema = z.object({ noticeId: contentIdSchema });

function addressOf(token: DevicePushToken): PushAddress | null {
  const address: Record<keyof PushAddress, unknown> = { token: token.data, platform: token.type };
  return pushAddressSchema.safeParse(address).data ?? null;
}

function eventOf({ request }: Notification): NoticeEvent | undefined {
  return noticeEventSchema.safeParse(request.content.data).data;
}

/** A notification's identifier is its notice's id, in the server's pushes too. */
export const phonePush: PushService = {
  // The phone's own token, for the city's gateway. Expo's push service is never contacted.
  register: () => getDevicePushTokenAsync().then(addressOf, () => null),

  onTokenChange(handler) {
    const subscription = addPushTokenListener((token) => {
      const address = addressOf(token);
      if (address) handler(address);
    });
    return () => subscription.remove();
  },

  onReceive(handler) {
    const subscription = addNotificationReceivedListener((notification) => {
      const event = eventOf(notification);
      if (event) handler(event);
    });
    return () => subscription.remove();
  },

  onTap(handler) {
    let lastTap: string | undefined;
    function report({ notification }: NotificationResponse) {
      // Otherwise the next handler would be given the same tap again.
      clearLastNotificationResponse();
      // The tap that launched the app can come both ways.
      const tap = `${notification.request.identifier} ${notification.date}`;
      const event = eventOf(notification);
      if (event && tap !== lastTap) handler(event);
      lastTap = tap;
    }
    const subscription = addNotificationResponseReceivedListener(report);
    const unheard = getLastNotificationResponse();
    if (unheard) report(unheard);
    return () => subscription.remove();
  },

  async show({ noticeId, title, excerpt }) {
    await createNoticeChannel();
    await scheduleNotificationAsync({
      identifier: noticeId,
      content: { title, body: excerpt, data: { noticeId }, sound: true },
      trigger: { channelId: NOTICE_CHANNEL_ID },
    });
  },

  dismiss: dismissNotificationAsync,
  dismissAll: dismissAllNotificationsAsync,
};
