import type { ExpoConfig } from "expo/config";
import city from "../city/city.json";
import japanese from "./locales/ja.json";
import { version } from "./package.json";

const INDIGO = "#23406E";
const brand = (name: string) => `./src/assets/brand/${name}.png`;

const config: ExpoConfig = {
  name: "Machiayumi",
  slug: "machiayumi",
  scheme: "machiayumi",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: brand("icon"),
  locales: { ja: "./locales/ja.json", en: "./locales/en.json" },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: city.appId,
    buildNumber: "1",
    config: { usesNonExemptEncryption: false },
    // The plugins keep the usage texts that are already here.
    infoPlist: {
      ...japanese.ios,
      CFBundleDevelopmentRegion: "ja",
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: city.appId,
    versionCode: 1,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: brand("adaptive-foreground"),
      monochromeImage: brand("adaptive-monochrome"),
      backgroundColor: INDIGO,
    },
    permissions: ["android.permission.health.READ_STEPS", "android.permission.HIGH_SAMPLING_RATE_SENSORS"],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  // Health Connect's own plugin is left out: it sends the privacy link to Home. modules/step-history answers it.
  plugins: [
    // The App Store wants a text for writing to Health from any app that links HealthKit, though none is written.
    ["@kingstinct/react-native-healthkit", { background: false, ...japanese.ios }],
    "@maplibre/maplibre-react-native",
    "expo-background-task",
    ["expo-build-properties", { android: { minSdkVersion: 26, usesCleartextTraffic: false } }],
    ["expo-camera", { microphonePermission: false, recordAudioAndroid: false }],
    ["expo-localization", { supportedLocales: ["ja", "en"] }],
    [
      "expo-location",
      {
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: brand("notification"),
      },
    ],
    ["expo-media-library", { photosPermission: false, granularPermissions: [] }],
    ["expo-notifications", { icon: brand("notification"), color: INDIGO, defaultChannel: "notices" }],
    ["expo-secure-store", { faceIDPermission: false }],
    "expo-sensors",
    [
      "expo-splash-screen",
      {
        image: brand("splash"),
        imageWidth: 120,
        backgroundColor: "#F4F2ED",
        dark: { image: brand("splash"), backgroundColor: "#10141C" },
      },
    ],
  ],
};

export default config;
