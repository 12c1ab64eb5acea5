import { execSync, spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";
import { beforeAll, describe, expect, test } from "vitest";

const APP = path.join(import.meta.dirname, "../../app");
let config, infoPlist, entitlements, manifest, permissions;

// What Expo would write into the native projects, with every plugin applied.
beforeAll(() => {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  config = JSON.parse(execSync("npx expo config --type introspect --json", { cwd: APP, env }).toString());
  ({ infoPlist, entitlements } = config._internal.modResults.ios);
  ({ manifest } = config._internal.modResults.android.manifest);
  permissions = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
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

  test("footprints may run in the background, and the compass at full rate", () => {
    const needed = ["ACCESS_BACKGROUND_LOCATION", "FOREGROUND_SERVICE_LOCATION", "HIGH_SAMPLING_RATE_SENSORS"];
    expect(permissions).toEqual(expect.arrayContaining(needed));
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
