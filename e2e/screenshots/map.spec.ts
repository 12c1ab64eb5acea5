import { expect, test } from "../support/fixtures.ts";
import { mapOf } from "../support/map.ts";

test("a seasoned walker's map, spots and routes", async ({ page, app }) => {
  const { t, press, shoot } = app;
  const map = mapOf(page, app);
  await app.loadSeasonedWalker();
  await map.open();
  await map.shoot("map");
  await press(t("map.chips.heritage"), "checkbox");
  await press(t("map.tools.zoomOut"));
  await map.settle();
  await press(t("map.tools.zoomOut"));
  await map.shoot("map-filtered");
  await press(t("map.chips.all"), "checkbox");

  await press(t("map.tools.list"));
  await shoot("map-list");
  await press(new RegExp(`, ${t("spots.categories.heritage")}`));
  await shoot("map-list-spot");
  await press(t("spots.showOnMap"));
  await map.shoot("map-spot-shown");
  await map.tap();
  await map.shoot("map-spot");
  await press(t("common.close"));
  await press(t("common.close"));

  await press(t("map.tools.list"));
  await press(/保健センター|Health Centre/i);
  await press(t("spots.showOnMap"));
  await map.tap();
  await map.shoot("map-chooser");
  await press(t("common.close"));
  await press(t("common.close"));

  await press(t("map.tools.measure"));
  await map.tap(-90, -110);
  await map.tap(-60, 0);
  await map.tap(50, 30);
  await map.shoot("map-measure");
  await press(t("common.close"));

  await press(t("map.tools.routes"));
  await shoot("map-routes");
  await press(/ km/);
  await shoot("map-route");
  await press(t("spots.showOnMap"));
  await map.shoot("map-route-shown");
});

test("a new walker's first spot, with location refused", async ({ page, app }) => {
  const { t, press, shoot } = app;
  const map = mapOf(page, app);
  const field = (name: string) => app.phone.getByRole("textbox", { name });
  await app.onboard();
  await map.open();
  await map.shoot("map-tip");
  await press(t("map.tools.findMe"));
  await app.answerPrompt(false);
  await shoot("map-location-denied");
  await press(t("common.close"));

  await press(t("map.tools.add"));
  await map.shoot("map-add");
  await map.tap(-40, -130);
  await press(t("common.save"));
  await expect(app.phone.getByRole("alert")).toBeVisible();
  await shoot("map-custom-form");
  await press(t("spots.icons.bench"), "radio");
  await field(t("map.custom.name")).fill("夕方になると海からの風がとても気持ちのいい川沿いの木製ベンチ");
  await field(t("map.custom.note")).fill("近くに水飲み場とトイレがあります。");
  await press(t("common.save"));
  await map.shoot("map-custom-saved");
  await press(/ベンチ/);
  await shoot("map-custom");
  await press(t("map.custom.delete"));
  await shoot("map-custom-delete");
  await press(t("map.custom.delete"));

  await press(t("map.tools.list"));
  await shoot("map-list-no-position");
  await press(t("map.chips.mySpot"), "checkbox");
  await shoot("map-list-empty");
});

test("a walker whose phone has never reached the city's server", async ({ page, app }) => {
  const { t, press, shoot } = app;
  const map = mapOf(page, app);
  await page.route(
    (url) => url.pathname === "/content",
    (route) => route.abort(),
  );
  await app.loadSeasonedWalker();
  await map.open();
  await map.shoot("map-not-fetched");
  await press(t("map.tools.routes"));
  await shoot("map-routes-not-fetched");
  await press(t("common.back"));

  await app.control("Fill my spots to the limit");
  await map.longPress(0, -200);
  await expect(app.text(t("map.custom.limitMessage"))).toBeVisible();
  await map.shoot("map-custom-limit");
});

test("a map whose tiles cannot be read", async ({ page, app }) => {
  await page.route(/map\.(\w+\.)?pmtiles/, (route) => route.abort());
  await app.loadSeasonedWalker();
  await app.press(app.t("common.tabs.Map"), "tab");
  await expect(app.text(app.t("spots.mapFailed"))).toBeVisible();
  await app.shoot("map-failed");
});
