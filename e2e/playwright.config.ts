import { defineConfig } from "@playwright/test";
import { againstDev } from "./support/addresses.ts";
import { findChromium } from "./support/chromium.ts";

export default defineConfig({
  testDir: "tests",
  outputDir: "output/results",
  globalSetup: againstDev ? undefined : "./support/start-servers.ts",
  // The tests share one server and its clock.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    viewport: { width: 1280, height: 900 },
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium(), args: ["--enable-unsafe-swiftshader"] },
    screenshot: "only-on-failure",
  },
});
