import { execSync, spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { beforeAll, describe, expect, test } from "vitest";

const APP = path.join(import.meta.dirname, "../../app");
let config, infoPlist, entitlements, manifest, permissions;

function jsonFrom(command) {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  return JSON.parse(execSync(`npx ${command} --json`, { cwd: APP, env }).toString());
}

/** Gradle merges these into the app's own. It also merges those of Maven libraries, which only a native build has. */
function permissionsOfLinkedPackages() {
  const { modules } = jsonFrom("expo-modules-autolinking resolve --platform android");
  const { dependencies } = jsonFrom("expo-modules-autolinking react-native-config --platform android");
  const expoProjects = modules.flatMap(({ projects = [] }) => projects);
  const otherProjects = Object.values(dependencies).map(({ platforms }) => platforms.android);
  return [...expoProjects, ...otherProjects]
    .map(({ sourceDir }) => path.join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter((file) => existsSync(file))
    .flatMap((file) => [...readFileSync(file, "utf8").matchAll(/<uses-permission[^>]+android:name="([^"]+)"/g)])
    .map(([, name]) => name);
}

// What Expo would write into the native projects, with every plugin applied.
beforeAll(() => {
  config = jsonFrom("expo config --type introspect");
  ({ infoPlist, entitlements } = config._internal.modResults.ios);
  ({ manifest } = config._internal.modResults.android.manifest);

  const merged = new Set(permissionsOfLinkedPackages());
  for (const { $: entry } of manifest["uses-permission"]) {
    if (entry["tools:node"] === "remove") merged.delete(entry["android:name"]);
    else merged.add(entry["android:name"]);
  }
  permissions = [...merged].map((name) => name.replace("android.permission.", "")).sort();
});

describe("on iOS", () => {
  // The development launcher adds the local network's text, and takes it out of a release build.
  const usageKeys = () => Object.keys(infoPlist).filter((key) => /^NS(?!LocalNetwork).*UsageDescription/.test(key));

  test.each(["ja", "en"])("every usage text is written in %s", (language) => {
    const { ios } = JSON.parse(readFileSync(path.join(APP, config.locales[language]), "utf8"));
    expect(Object.keys(ios).sort()).toEqual(["CFBundleDisplayName", ...usageKeys()].sort());
  });

  test("no usage text is a library's default", () => {
    expect(usageKeys().filter((key) => !/\p{Script=Hiragana}/u.test(infoPlist[key]))).toEqual([]);
  });

  test("there is no microphone and no reading of photos", () => {
    expect(usageKeys().filter((key) => /Microphone|PhotoLibraryUsage/.test(key))).toEqual([]);
  });

  test("the background modes are those of footprints and the notice check", () => {
    expect(infoPlist.UIBackgroundModes.toSorted()).toEqual(["fetch", "location", "processing"]);
  });

  test("HealthKit has no background delivery", () => {
    expect(Object.keys(entitlements).sort()).toEqual(["aps-environment", "com.apple.developer.healthkit"]);
  });

  test("cleartext is refused", () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

describe("on Android", () => {
  test("health access is for reading steps only", () => {
    expect(permissions.filter((name) => name.startsWith("health."))).toEqual(["health.READ_STEPS"]);
  });

  test("there is no microphone and no reading of photos", () => {
    expect(permissions.filter((name) => /RECORD_AUDIO|READ_MEDIA|READ_EXTERNAL/.test(name))).toEqual([]);
  });

  test("the app and its packages ask for these permissions and no others", () => {
    expect(permissions).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "ACCESS_WIFI_STATE",
      "ACTIVITY_RECOGNITION",
      "CAMERA",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_HEALTH",
      "FOREGROUND_SERVICE_LOCATION",
      "HIGH_SAMPLING_RATE_SENSORS",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
      "health.READ_STEPS",
    ]);
  });

  test("cleartext is refused", () => {
    expect(manifest.application[0].$["android:usesCleartextTraffic"]).toBe("false");
  });
});

test.each(["", "http://walk.example"])("a release build with the server address %j fails", (address) => {
  const env = { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_PUBLIC_API_URL: address };
  const build = spawnSync("npm", ["run", "build"], { cwd: APP, env, encoding: "utf8", timeout: 50_000 });
  expect(build.stderr).toContain("A release build needs EXPO_PUBLIC_API_URL");
  expect(build.status).toBe(1);
});
