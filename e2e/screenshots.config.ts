import { defineConfig } from "@playwright/test";
import base from "./playwright.config.ts";
import type { Look } from "./support/fixtures.ts";

const looks = (["ja", "en"] as const).flatMap((language) =>
  (["light", "dark"] as const).flatMap((colorScheme) =>
    [390, 320].map((phoneWidth) => ({
      name: `${language}-${colorScheme}-${phoneWidth}`,
      use: { language, colorScheme, phoneWidth },
    })),
  ),
);

export default defineConfig<Look>({
  ...base,
  testDir: "screenshots",
  use: { ...base.use, contextOptions: { reducedMotion: "reduce" } },
  projects: looks,
});
