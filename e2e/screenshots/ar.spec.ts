import { CONTENT_TITLE_MAX_LENGTH, contentReplySchema } from "@machiayumi/contract";
import { openArTab, setUpAr } from "../support/ar.ts";
import { expect, test } from "../support/fixtures.ts";

test("the AR tab on first use, with two permissions refused", async ({ app }) => {
  const { t, shoot } = app;
  await openArTab(app);
  await expect(app.text(t("ar.intro.title"))).toBeVisible();
  await shoot("ar-first-use");
  await setUpAr(app, [true, false, false]);
  await expect(app.text(t("ar.access.photos.missing"))).toBeVisible();
  await shoot("ar-denied");
});

test("the way to an AR spot", async ({ app }) => {
  const { t, control, shoot } = app;
  await openArTab(app);
  await setUpAr(app);
  await control("200 m from Cape Shionagi Lighthouse");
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
  await openArTab(app);
  await setUpAr(app);
  await control("Stand at Cape Shionagi Lighthouse");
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

test("no content, and then spots with the longest names", async ({ app, page }) => {
  const { t, press, control, shoot } = app;
  const isContentCall = (url: URL) => url.pathname === "/content";
  await page.route(isContentCall, (route) => route.abort());
  await control("Start as a new walker");
  await openArTab(app);
  await shoot("ar-not-fetched");

  await page.route(isContentCall, async (route) => {
    const response = await route.fetch();
    const content = contentReplySchema.parse(await response.json());
    const longest = (name = "") => name.padEnd(CONTENT_TITLE_MAX_LENGTH, ` ${name}`);
    const spots = content.spots.map((spot) => ({ ...spot, name: longest(spot.name), nameEn: longest(spot.nameEn) }));
    await route.fulfill({ response, json: { ...content, spots } });
  });
  await press(t("common.retry"));
  await control(/^Stand at Castle Park/);
  await setUpAr(app);
  await shoot("ar-long-names");
  await press(t("ar.start"));
  await press(t("ar.safety.accept"));
  await expect(app.text(t("ar.view.found"))).toBeVisible();
  await shoot("ar-view-long-name");
});
