import { expect, test } from "../support/fixtures.ts";
import { mapOf } from "../support/map.ts";

test.beforeEach(({ app }) => app.onboard());

test("a spot made with a long press is on the map after a reload", async ({ page, app }) => {
  const map = mapOf(page, app);
  await map.open();
  await map.longPress(-40, 70);
  await app.press("Bench", "radio");
  await app.phone.getByRole("textbox", { name: "Name" }).fill("My bench");
  await app.press("Save");
  await expect(app.phone.getByRole("button", { name: "My bench, My spot" })).toBeVisible();

  await page.reload();
  await map.open();
  await map.tap(-40, 70);

  await expect(app.phone.getByRole("heading", { name: "My bench" })).toBeVisible();
});

test("two taps 217 points apart measure about 500 m", async ({ page, app }) => {
  const map = mapOf(page, app);
  await map.open();
  await app.press("Measure");

  // At the opening zoom and the town's latitude, a point is 2.3 m.
  await map.tap(-117, -100);
  await map.tap(100, -100);

  await expect(app.text(/^(49|50)\d m$/)).toBeVisible();
});

test("a tapped pin moves up to where its sheet leaves it in view", async ({ page, app }) => {
  const map = mapOf(page, app);
  const sheet = app.phone.getByRole("dialog", { name: "Old Station" });
  await map.open();
  for (const button of ["List", "Old Station", "Show on map"]) await app.press(button);
  await map.tap();
  await sheet.getByRole("button", { name: "Close" }).click();

  await map.tap(0, -215);

  await expect(sheet).toBeVisible();
});

test("the map asks no other host for anything", async ({ page, app }) => {
  const hosts = new Set<string>();
  page.on("request", (request) => {
    if (request.url().startsWith("http")) hosts.add(new URL(request.url()).hostname);
  });

  await mapOf(page, app).open();

  expect([...hosts]).toEqual(["localhost"]);
});

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true });

  test("a held finger opens the form for a new spot", async ({ page, app }) => {
    const map = mapOf(page, app);
    await map.open();
    const browser = await page.context().newCDPSession(page);
    const form = app.phone.getByRole("heading", { name: "New spot" });

    await browser.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [await map.pointAt(0, -250)] });
    await form.waitFor();
    await browser.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
    await map.settle();

    await expect(form).toBeVisible();
  });
});
