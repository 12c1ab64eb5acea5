import { city } from "@machiayumi/contract";
import { expect, test, type Office } from "../support/office.ts";

async function publish(office: Office) {
  await office.confirm("Publish");
  await expect(office.text("Saved and published")).toBeVisible();
}

async function withdraw(office: Office, title: string) {
  await office.follow(title);
  await office.confirm("Withdraw");
  await expect(office.page.getByRole("row", { name: title })).toContainText("Withdrawn");
}

test("a spot that an editor publishes is in the app's list", async ({ office, app }) => {
  const name = `Water station ${Date.now()}`;
  await office.open("/spots");
  await office.follow("Add a spot");
  await office.field("Name (Japanese)").fill("給水所");
  await office.field("Name (English)").fill(name);
  await office.field("Latitude").fill(String(city.centre.lat));
  await office.field("Longitude").fill(String(city.centre.lng));
  await publish(office);

  await app.onboard();
  await app.press(app.t("common.tabs.Map"), "tab");
  await app.press(app.t("map.tools.list"));
  await expect(app.text(name)).toBeVisible();
  await withdraw(office, name);
});

test("a notice that an editor publishes reaches an app that is already in use", async ({ office, app, page }) => {
  const title = `Spring walk ${Date.now()}`;
  await app.onboard();

  await office.open("/notices");
  await office.follow("Write a notice");
  await office.field("Title (Japanese)").fill("春のウォーキング");
  await office.field("Title (English)").fill(title);
  await publish(office);

  await page.reload();
  await app.press(app.t("notices.title"));
  await expect(app.text(title)).toBeVisible();
  await withdraw(office, title);
});
