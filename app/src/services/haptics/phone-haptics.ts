import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { logFailure } from "@/utils/errors";
import type { Haptics } from ".";

export const phoneHaptics: Haptics = {
  knock: () => void impactAsync(ImpactFeedbackStyle.Heavy).catch(logFailure),
  success: () => void notificationAsync(NotificationFeedbackType.Success).catch(logFailure),
  warning: () => void notificationAsync(NotificationFeedbackType.Warning).catch(logFailure),
};
