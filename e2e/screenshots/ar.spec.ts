import { expect, test } from "../support/fixtures.ts";

test("the AR tab on first use, with two permissions refused", async ({ app }) => {
  const { t, press, shoot } = app;
  await app.onboard();
  await press("AR", "tab");
  await expect(app.text(t("ar.intro.title"))).toBeVisible();
  await shoot("ar-first-use");
  await press(t("ar.access.ask"));
  for (const allow of [true, false, false]) await app.answerPrompt(allow);
  await expect(app.text(t("ar.access.photos.missing"))).toBeVisible();
  await shoot("ar-denied");
});

test("the way to an AR spot", async ({ app }) => {
  const { t, press, control, shoot } = app;
  await app.loadSeasonedWalker();
  await control("200 m from Cape Shionagi Lighthouse");
  await press("AR", "tab");
  await shoot("ar-too-far");
  await control("Stand at Cape Shionagi Lighthouse");
  await control("±40 m");
  await shoot("ar-locating");
  await control("±8 m");
  await shoot("ar-arrived");
  await app.text(t("ar.scan.hint")).scrollIntoViewIfNeeded();
  await shoot("ar-other-spots");
});

test("the AR view and its photo", async ({ app }) => {
  const { t, press, control, shoot } = app;
  await app.loadSeasonedWalker();
  await control("Stand at Cape Shionagi Lighthouse");
  await press("AR", "tab");
  await press(t("ar.start"));
  await shoot("ar-safety");
  await press(t("ar.safety.accept"));
  await expect(app.text(t("ar.view.left"))).toBeVisible();
  await shoot("ar-view-arrow");
  await control("Face west");
  await expect(app.text(t("ar.view.found"))).toBeVisible();
  await shoot("ar-view");
  await press(t("ar.view.info"));
  await shoot("ar-view-story");
  await press(t("common.close"));

  await control("Saving fails");
  await press(t("ar.view.shutter"));
  await expect(app.text(t("ar.photo.failed"))).toBeVisible();
  await shoot("ar-photo-failed");
  await press(t("common.back"));
  await shoot("ar-photo-discard");
  await press(t("common.cancel"));
  await control("Saving fails");
  await press(t("common.retry"));
  await shoot("ar-photo");

  await press(t("ar.photo.backToCamera"));
  await control("Face south");
  await control("No compass");
  await shoot("ar-view-no-compass");
  await control("Camera fails");
  await shoot("ar-view-camera-failed");
});
