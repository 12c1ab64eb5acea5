import { randomUUID } from "node:crypto";
import { expect, test } from "../support/office.ts";

/** The tests share one server, so each brings places of its own. */
const uniqueName = (name) => `${name} ${randomUUID().slice(0, 8)}`;

async function previewList(office, ...lines) {
  await office.chooseFile("list.csv", lines.join("\r\n"));
  await office.page.getByRole("radio", { name: office.texts.categories.tourism }).check();
}

/** Drafts stay out of the app, whose tests expect the sample town alone. */
async function importAsDrafts(office, button) {
  await office.page.getByRole("checkbox", { name: /^Publish/ }).uncheck();
  await office.press(button);
}

async function previewTwoTracks(office, name) {
  const track = (title, from, to) =>
    `<trk><name>${title}</name><trkseg><trkpt lat="${from}" lon="130.46"/><trkpt lat="${to}" lon="130.46"/></trkseg></trk>`;
  await office.open("/imports/route");
  await office.chooseFile("walks.gpx", `<gpx>${track("川沿い", 33, 33.009)}${track(name, 33.03, 33.048)}</gpx>`);
}

const tableRow = (office, text) => office.page.getByRole("row").filter({ hasText: text });

test("an editor sees which rows are skipped, imports the rest and finds them among the spots", async ({ office }) => {
  const park = uniqueName("梅林公園");
  await office.open("/imports/spots");
  await previewList(office, "観光施設一覧", "名称,緯度,経度", `${park},33.051,130.461`, "展望台,0,0");

  await expect(tableRow(office, "展望台")).toContainText('Its position is "0, 0".');
  await importAsDrafts(office, "Import spots (1)");
  await office.follow("See the spots");
  await office.page.getByRole("searchbox").fill(park);

  await expect(tableRow(office, park)).toContainText("Draft");
});

test("an editor publishes the drafts of an imported list together, and withdraws them again", async ({ office }) => {
  const rows = [`${uniqueName("桜堤")},33.054,130.464`, `${uniqueName("藤棚")},33.055,130.465`];
  await office.open("/imports/spots");
  await previewList(office, "名称,緯度,経度", ...rows);
  await importAsDrafts(office, "Import spots (2)");
  await office.follow("See the spots");
  const latestList = { index: 1 };
  await office.page.getByRole("combobox", { name: "Imported list" }).selectOption(latestList);
  await expect(office.page.locator("tbody tr")).toHaveCount(2);

  await office.press("Publish all matching");
  await expect(office.dialog).toContainText("Spots to publish: 2");
  await office.press("Publish");
  await expect(tableRow(office, "Published")).toHaveCount(2);

  await office.press("Withdraw all matching");
  await office.press("Withdraw");
  await expect(tableRow(office, "Withdrawn")).toHaveCount(2);
});

test("an editor chooses a column that was not recognised", async ({ office }) => {
  await office.open("/imports/spots");
  await previewList(office, "愛称,緯度,経度", "たこ公園,33.052,130.462");
  await expect(office.text("No column of names was found")).toBeVisible();

  await office.page.getByRole("combobox", { name: "Name", exact: true }).selectOption("A: 愛称");

  await expect(tableRow(office, "たこ公園")).toContainText("33.052000, 130.462000");
});

test("a newer copy of a list shows what it changes", async ({ office }) => {
  const row = `${uniqueName("椿園")},33.053,130.463`;
  await office.open("/imports/spots");
  await previewList(office, "名称,緯度,経度,説明", `${row},無料`);
  await importAsDrafts(office, "Import spots (1)");
  await office.press("Import another file");

  await previewList(office, "名称,緯度,経度,説明", `${row},200円`);

  await expect(office.page.getByRole("table", { name: "Updated" })).toContainText("Description: 無料 → 200円");
});

test("an editor chooses one of a file's lines and imports it as a route", async ({ office }) => {
  const name = uniqueName("山手");
  await previewTwoTracks(office, name);

  await office.page.getByRole("checkbox", { name }).check();
  await importAsDrafts(office, "Import the route");

  await expect(office.text(`Imported “${name}”`)).toBeVisible();
  await expect(office.text("2.00 km")).toBeVisible();
});

test("a preview that fails keeps the name that was typed", async ({ office }) => {
  await previewTwoTracks(office, "山手");
  await office.field("Name (Japanese)").fill("朝の散歩道");
  await office.page.route(/\/preview/, (call) => call.abort());
  await office.page.getByRole("checkbox", { name: "山手" }).check();
  await expect(office.text("cannot be reached")).toBeVisible();
  await office.page.unrouteAll();

  await office.press("Try again");

  await expect(office.page.getByRole("button", { name: "Import the route" })).toBeEnabled();
  await expect(office.field("Name (Japanese)")).toHaveValue("朝の散歩道");
});

test("a file of the wrong kind is refused with what to do", async ({ office }) => {
  await office.open("/imports/route");
  await office.chooseFile("walk.gpx", "名称,緯度,経度");

  await expect(office.page.getByRole("alert")).toContainText("not GPX, KML, KMZ or GeoJSON");
});
