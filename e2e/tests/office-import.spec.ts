import { randomUUID } from "node:crypto";
import { expect, test } from "../support/office.ts";

/** The tests share one server, so each brings places of its own. */
const uniqueName = (name) => `${name} ${randomUUID().slice(0, 8)}`;

function chooseFile(office, name, text) {
  return office.page
    .locator("input[type=file]")
    .setInputFiles({ name, mimeType: "text/plain", buffer: Buffer.from(text) });
}

async function previewList(office, ...lines) {
  await chooseFile(office, "list.csv", lines.join("\r\n"));
  await office.page.getByRole("radio", { name: office.texts.categories.tourism }).check();
}

const tableRow = (office, text) => office.page.getByRole("row").filter({ hasText: text });

test("an editor sees which rows are skipped, imports the rest and finds them among the spots", async ({ office }) => {
  const park = uniqueName("梅林公園");
  await office.open("/imports/spots");
  await previewList(office, "観光施設一覧", "名称,緯度,経度", `${park},33.051,130.461`, "展望台,0,0");

  await expect(tableRow(office, "展望台")).toContainText('Its position is "0, 0".');
  await office.press("Import spots (1)");
  await office.follow("See the spots");
  await office.page.getByRole("searchbox").fill(park);

  await expect(tableRow(office, park)).toContainText("Published");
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
  await office.press("Import spots (1)");
  await office.press("Import another file");

  await previewList(office, "名称,緯度,経度,説明", `${row},200円`);

  await expect(office.page.getByRole("table", { name: "Updated" })).toContainText("Description: 無料 → 200円");
});

test("an editor chooses one of a file's lines and imports it as a route", async ({ office }) => {
  const name = uniqueName("山手");
  const track = (title, from, to) =>
    `<trk><name>${title}</name><trkseg><trkpt lat="${from}" lon="130.46"/><trkpt lat="${to}" lon="130.46"/></trkseg></trk>`;
  await office.open("/imports/route");
  await chooseFile(office, "walks.gpx", `<gpx>${track("川沿い", 33, 33.009)}${track(name, 33.03, 33.048)}</gpx>`);

  await office.page.getByRole("checkbox", { name }).check();
  await office.press("Import the route");

  await expect(office.text(`Imported “${name}”`)).toBeVisible();
  await expect(office.text("2.00 km")).toBeVisible();
});

test("a file of the wrong kind is refused with what to do", async ({ office }) => {
  await office.open("/imports/route");
  await chooseFile(office, "walk.gpx", "名称,緯度,経度");

  await expect(office.page.getByRole("alert")).toContainText("not GPX, KML, KMZ or GeoJSON");
});
