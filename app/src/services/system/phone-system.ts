import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { addEventListener, clearInitialURL, getLinkingURL, openSettings, openURL } from "expo-linking";
import { getLocales } from "expo-localization";
import { hide } from "expo-splash-screen";
import type { System } from ".";

export const phoneSystem: System = {
  appVersion: Constants.expoConfig?.version ?? "",
  preferredLanguage: () => (getLocales()[0].languageCode === "ja" ? "ja" : "en"),
  randomUuid: randomUUID,
  hideSplash: hide,
  openSettings,
  async openUrl(url) {
    await openURL(url);
  },
  onLink(listener) {
    function report(url: string | null) {
      // Otherwise the next listener would be given the same link again.
      clearInitialURL();
      if (url) listener(url);
    }
    report(getLinkingURL());
    const subscription = addEventListener("url", ({ url }) => report(url));
    return () => subscription.remove();
  },
};
