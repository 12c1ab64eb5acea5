import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { notificationsPermission } from "../phone-channel";
import { phonePush } from "../phone-push";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ status: "granted" })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notificationWith = (data) => ({ date: 1, request: { identifier: data?.noticeId, content: { data } } });
const tapOn = (noticeId) => ({ notification: notificationWith({ noticeId, "google.ttl": 1 }) });
const emit = (addListener, event) => addListener.mock.lastCall[0](event);

function heardBy(subscribe) {
  const heard = [];
  subscribe((event) => heard.push(event));
  return heard;
}

test("registering gives the phone's own token and platform", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ type: "ios", data: "ab12" });

  expect(await phonePush.register()).toEqual({ token: "ab12", platform: "ios" });
});

test("a build with no push credentials has no token", async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error("E_REGISTRATION_FAILED"));

  expect(await phonePush.register()).toBeNull();
});

test("a new token is reported", () => {
  const heard = heardBy(phonePush.onTokenChange);

  emit(Notifications.addPushTokenListener, { type: "android", data: "f:1" });

  expect(heard).toEqual([{ token: "f:1", platform: "android" }]);
});

test("only a notification that names a notice is reported", () => {
  const heard = heardBy(phonePush.onReceive);

  for (const data of [null, {}, { noticeId: "../x" }, { noticeId: "n7" }]) {
    emit(Notifications.addNotificationReceivedListener, notificationWith(data));
  }

  expect(heard).toEqual([{ noticeId: "n7" }]);
});

test("the tap that launched the app is reported once, though it comes both ways", () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn("n7"));
  const heard = heardBy(phonePush.onTap);

  emit(Notifications.addNotificationResponseReceivedListener, tapOn("n7"));
  emit(Notifications.addNotificationResponseReceivedListener, tapOn("n8"));

  expect(heard).toEqual([{ noticeId: "n7" }, { noticeId: "n8" }]);
});

test("a reported tap is cleared, so that it is not replayed", () => {
  heardBy(phonePush.onTap);

  emit(Notifications.addNotificationResponseReceivedListener, tapOn("n7"));

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test("a notice is shown at once, on its channel and under its id", async () => {
  await phonePush.show({ noticeId: "n7", title: "大会", excerpt: "ご参加ください。" });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "n7",
    content: { title: "大会", body: "ご参加ください。", data: { noticeId: "n7" }, sound: true },
    trigger: { channelId: "notices" },
  });
});

test("Android gets its channel before the prompt", async () => {
  jest.replaceProperty(Platform, "OS", "android");

  await notificationsPermission.request();

  const [channelCall] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [promptCall] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelCall).toBeLessThan(promptCall);
});

test("a channel that the walker switched off on Android counts as a refusal", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  Notifications.getNotificationChannelAsync.mockResolvedValueOnce({ importance: Notifications.AndroidImportance.NONE });

  expect(await notificationsPermission.check()).toBe("denied");
});

test("an iPhone is asked with no channel", async () => {
  jest.replaceProperty(Platform, "OS", "ios");

  expect(await notificationsPermission.request()).toBe("granted");
  expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
});
