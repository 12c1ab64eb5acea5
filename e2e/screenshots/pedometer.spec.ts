import { expect, test } from "../support/fixtures.ts";

test("a first launch with every permission refused", async ({ app, language }) => {
  const { t, press, shoot } = app;
  await press(language === "en" ? "English" : "日本語", "tab");
  await shoot("onboarding-welcome");
  await press(t("onboarding.welcome.agree"));
  await app.phone.getByRole("textbox").fill("あいうえおかきくけこさしす");
  await press(t("onboarding.next"));
  await expect(app.phone.getByRole("alert")).toBeVisible();
  await shoot("onboarding-nickname");
  await app.phone.getByRole("textbox").fill("あいうえおかきくけこさし");
  await press(t("onboarding.next"));
  for (const name of ["health", "motion", "notifications"]) {
    await expect(app.text(t(`onboarding.${name}.title`))).toBeVisible();
    await shoot(`onboarding-${name}`);
    await press(t("onboarding.next"));
    await app.answerPrompt(false);
  }
  await shoot("home-not-counting");
  await press(t("steps.off.action"));
  await shoot("home-turn-counting-on");
  await press(t("common.close"));
  await press(t("steps.history.title"));
  await shoot("history-empty");
  await press(t("common.back"));
  await app.control("15 s delay");
  await press(t("ranking.title"));
  await shoot("ranking-loading");
  await app.control("Airplane mode");
  await shoot("ranking-offline-empty");
});

test("a seasoned walker's steps, photos and settings", async ({ app }) => {
  const { t, press, shoot } = app;
  await app.loadSeasonedWalker();
  await shoot("home");
  await press(t("steps.history.title"));
  await shoot("history-week");
  await press(t("steps.history.span", { days: 30 }), "tab");
  await shoot("history-month");
  await press(t("common.back"));

  await press(t("ranking.title"));
  await press(t("ranking.periods.week"), "tab");
  await expect(app.text(t("ranking.you"))).toBeVisible();
  await shoot("ranking");
  await app.control("Airplane mode");
  await shoot("ranking-offline");
  await press(t("ranking.participation"));
  await press(t("ranking.optOut"), "switch");
  await shoot("ranking-opt-out");
  await press(t("common.close"));
  await press(t("common.back"));

  await press(t("album.title"));
  await shoot("album");
  await press(/到達|Reached/);
  await shoot("album-photo");
  await press(t("common.back"));
  await press(t("common.back"));

  await press(t("settings.title"));
  await shoot("settings");
  await press(t("settings.deletion.action"));
  await shoot("settings-delete");
  await press(t("common.cancel"));
  await shoot("settings-end");
  await press(t("privacy.title"));
  await shoot("privacy");
  await press(t("common.back"));
  await press(t("settings.terms"));
  await shoot("terms");
});

test("an impossibly long day", async ({ app }) => {
  const { t, press, shoot } = app;
  await app.onboard();
  for (let walks = 0; walks < 11; walks++) await app.control("Walk 10,000 steps");
  await expect(app.text(t("album.celebration", { count: 5 }))).toBeVisible();
  await shoot("celebration");
  await press(t("common.close"));
  await shoot("home-six-digits");
  await press(t("steps.history.title"));
  await shoot("history-refused");
});
