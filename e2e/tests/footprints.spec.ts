import { expect, test } from "../support/fixtures.ts";
import { mapOf } from "../support/map.ts";

test("a walk recorded in the background survives a reload and is saved with its length", async ({ app, page }) => {
  await app.onboard();
  await app.press("Footprints", "tab");
  await app.press("Record footprints", "switch");
  await app.press("Start recording");
  await app.answerPrompt(true);
  await expect(app.text("Background location")).toBeVisible();
  await app.answerPrompt(true);
  await expect(app.text("Recording footprints")).toBeVisible();

  await app.control("Background");
  await app.control("Town Centre Loop");
  const route = app.controls.getByRole("button", { name: "Town Centre Loop" });
  await expect(route).toHaveAttribute("aria-pressed", "true");
  await expect(route).toHaveAttribute("aria-pressed", "false", { timeout: 120_000 });
  await page.reload();
  await app.press(/^Recording footprints/);
  await app.press("Record footprints", "switch");

  await app.press(/1\.[78]\d km/);
  await mapOf(page, app).settle();
  await expect(app.phone.getByLabel("Map of your walk").first()).toBeVisible();
});
