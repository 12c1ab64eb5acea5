import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

/** What this phone calls its health store, for the texts that take `health`. */
export function useHealthName(): string {
  const { t } = useTranslation();
  return t(Platform.OS === "android" ? "steps.healthStore.android" : "steps.healthStore.ios");
}
