import { NOTICE_CHANNEL_ID } from "@machiayumi/contract";
import {
  AndroidImportance,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from "expo-notifications";
import { Platform } from "react-native";
import { TRANSLATORS } from "@/i18n";
import type { Permission, PermissionState } from "../permissions";
import { phoneSystem } from "../system/phone-system";

/** Safe to repeat: Android keeps what the walker has chosen for the channel. */
export async function createNoticeChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  // The name is shown in the phone's settings, so it is in the phone's language.
  const name = TRANSLATORS[phoneSystem.preferredLanguage()].t("notices.fromCity");
  await setNotificationChannelAsync(NOTICE_CHANNEL_ID, { name, importance: AndroidImportance.DEFAULT });
}

async function isChannelSwitchedOff(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  return (await getNotificationChannelAsync(NOTICE_CHANNEL_ID))?.importance === AndroidImportance.NONE;
}

async function check(): Promise<PermissionState> {
  return (await isChannelSwitchedOff()) ? "denied" : (await getPermissionsAsync()).status;
}

export const notificationsPermission: Permission = {
  check,
  async request() {
    // Android shows no prompt for an app that has no channel.
    await createNoticeChannel();
    await requestPermissionsAsync();
    return check();
  },
};
