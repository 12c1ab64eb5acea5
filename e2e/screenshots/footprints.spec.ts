import { expect, test } from "../support/fixtures.ts";
import { mapOf } from "../support/map.ts";

test("a first walk, held back by the phone's settings", async ({ app }) => {
  const { t, press, shoot } = app;
  await app.onboard();
  await press(t("common.tabs.Footprints"), "tab");
  await shoot("footprints-empty");
  await press(t("footprints.toggle"), "switch");
  await shoot("footprints-battery");
  await press(t("footprints.battery.confirm"));
  await app.answerPrompt(false);
  await shoot("footprints-denied");
  await press(t("common.cancel"));

  await app.control("Location: refused");
  await app.control("±150 m");
  await press(t("footprints.toggle"), "switch");
  await app.answerPrompt(false);
  await expect(app.text(t("footprints.access.whileOpen.title"))).toBeVisible();
  await shoot("footprints-while-open");
  await app.control("Approximate");
  await expect(app.text(t("footprints.access.approximate.title"))).toBeVisible();
  await shoot("footprints-approximate");
});

test("a seasoned walker's walks, and one under way", async ({ app, page }) => {
  const { t, press, shoot } = app;
  await app.loadSeasonedWalker();
  await press(t("common.tabs.Footprints"), "tab");
  await expect(app.text(t("footprints.totals.title"))).toBeVisible();
  await shoot("footprints-list");
  await press(/07:10/);
  await mapOf(page, app).shoot("footprints-detail");
  await press(t("footprints.deletion.action"));
  await shoot("footprints-delete");
  await press(t("common.cancel"));
  await press(t("common.back"));

  await press(t("footprints.toggle"), "switch");
  await press(t("footprints.battery.confirm"));
  await app.control("Town Centre Loop");
  await expect(app.text(/^1\.[2-5]\d km$/)).toBeVisible({ timeout: 90_000 });
  await app.control("Town Centre Loop");
  await shoot("footprints-live");
  await press(t("common.tabs.Home"), "tab");
  await shoot("footprints-strip");
  await press(t("settings.title"));
  await app.phone.getByRole("switch", { name: t("footprints.toggle") }).scrollIntoViewIfNeeded();
  await shoot("footprints-settings");
  await press(t("common.back"));

  await app.control("Castle Park and Riverside Walk");
  await press(/, 1\.[6-9]\d km$/);
  await app.control("Castle Park and Riverside Walk");
  await press(t("footprints.toggle"), "switch");
  await expect(app.text(t("footprints.totals.walks", { count: 5 }))).toBeVisible();
  await shoot("footprints-saved");
  await press(t("common.close"));
  await press(/ km, /);
  await mapOf(page, app).shoot("footprints-detail-with-gap");
});
