import path from "node:path";
import { city } from "@machiayumi/contract";
import { expect, test, type Office } from "../support/office.ts";

const PICTURE = path.join(import.meta.dirname, "../../app/src/assets/brand/logo.png");

// The map then moves at once when an arrow key is pressed.
test.use({ contextOptions: { reducedMotion: "reduce" } });

/** Saves the item, and returns it as the server then holds it. */
async function saveDraft({ page, press }: Office) {
  const reply = page.waitForResponse(
    (response) => response.request().method() === "POST" && response.url().includes("/content/"),
  );
  await press("Save draft");
  await expect(page.getByRole("button", { name: "Delete draft" })).toBeVisible();
  return (await (await reply).json()).item;
}

async function drawnMap({ page }: Office) {
  const map = page.locator("[aria-busy=false] canvas");
  await expect(map).toBeVisible();
  return map;
}

test("a pasted position fills both of a spot's fields", async ({ office, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await office.open("/spots/new");
  await office.field("Name (Japanese)").fill("給水所");
  await office.page.evaluate(() => navigator.clipboard.writeText("３３．０２５、１３０．４３５"));
  await office.field("Latitude").press("ControlOrMeta+v");
  expect(await saveDraft(office)).toMatchObject({ lat: 33.025, lng: 130.435 });
});

test("a spot is placed by a click on the city's map", async ({ office }) => {
  const { west, south, east, north } = city.bounds;
  await office.open("/spots/new");
  await office.field("Name (Japanese)").fill("休憩所");
  await (await drawnMap(office)).click();
  const { lat, lng } = await saveDraft(office);
  expect([lat, lng]).toEqual([expect.closeTo((south + north) / 2, 3), expect.closeTo((west + east) / 2, 3)]);
});

test("a route is drawn by keyboard, with a wrong point undone", async ({ office }) => {
  await office.open("/routes/new");
  await office.field("Name (Japanese)").fill("ひとまわりコース");
  const map = await drawnMap(office);
  for (const direction of ["ArrowUp", "ArrowRight", "ArrowDown", "ArrowDown"]) {
    await map.press(direction);
    await map.press("Enter");
  }
  await office.press("Undo");
  await office.press("Join to the start");
  const { polyline } = await saveDraft(office);
  expect([polyline.length, polyline.at(-1)]).toEqual([4, polyline[0]]);
});

test("a route's point is moved by dragging it", async ({ office }) => {
  const { mouse } = office.page;
  await office.open("/routes/new");
  await office.field("Name (Japanese)").fill("南北コース");
  const map = await drawnMap(office);
  await map.click({ position: { x: 200, y: 100 } });
  await map.click({ position: { x: 400, y: 100 } });
  await map.hover({ position: { x: 200, y: 100 }, force: true });
  await expect(office.page.locator(".cursor-move")).toHaveCount(2);
  const { x, y } = await map.boundingBox();
  await mouse.down();
  await mouse.move(x + 400, y + 300, { steps: 4 });
  await mouse.up();
  const [start, end, ...others] = (await saveDraft(office)).polyline;
  expect([start[1], others]).toEqual([expect.closeTo(end[1], 3), []]);
});

test.describe("on a computer in another time zone", () => {
  test.use({ timezoneId: "Pacific/Honolulu" });

  test("a notice is scheduled in city time", async ({ office }) => {
    await office.open("/notices/new");
    await office.field("Title (Japanese)").fill("予約のお知らせ");
    await office.page.getByLabel("Schedule for a set time").check();
    await office.page.getByLabel("Date and time").fill("2099-04-01T09:00");
    expect((await saveDraft(office)).publishedAt).toBe("2099-04-01T00:00:00.000Z");
  });
});

test("a scheduled notice is not sent at once without a question", async ({ office }) => {
  const title = `予約 ${Date.now()}`;
  await office.open("/notices/new");
  await office.field("Title (Japanese)").fill(title);
  await office.page.getByLabel("Schedule for a set time").check();
  await office.page.getByLabel("Date and time").fill("2099-04-01T09:00");
  await office.confirm("Publish");
  await office.follow(title);

  await office.page.getByLabel("Send as soon as it is published").check();
  await office.press("Publish changes");

  await expect(office.dialog).toContainText("It goes out now");
});

async function startCampaign(office: Office) {
  await office.open("/campaigns/new");
  await office.field("Title (Japanese)").fill("灯台ラリー");
  await office.page.getByLabel("First day").fill("2099-04-01");
  await office.page.getByLabel("Last day").fill("2099-04-30");
  await office.field("Steps within the period").fill("30,000");
}

test("a campaign gets its spots from the picker and a question of its own", async ({ office }) => {
  await startCampaign(office);
  await office.press("Choose from the spots");
  await office.dialog.getByRole("searchbox").fill("lighthouse");
  await office.dialog.getByRole("button", { name: "Cape Shionagi Lighthouse" }).click();
  await office.press("Done");
  await office.page.getByLabel("Phone number").uncheck();
  await office.press("Add a free-text question");
  await office.field("Question 1").fill("ご感想");
  expect(await saveDraft(office)).toMatchObject({
    requiredSteps: 30_000,
    requiredCheckins: ["s9"],
    entryFormFields: ["name", "postalCode", "address", "ご感想"],
  });
});

test("an error far down a form is brought into view", async ({ office }) => {
  await startCampaign(office);
  await office.press("Add a free-text question");
  await office.field("Title (Japanese)").focus();
  await office.press("Save draft");
  await expect(office.text("This is required")).toBeInViewport();
});

test("an entry form that could reach no winner gets a warning", async ({ office }) => {
  await office.open("/campaigns/new");
  await office.page.getByLabel("Address", { exact: true }).uncheck();
  await office.page.getByLabel("Phone number").uncheck();
  await expect(office.text("no way to reach the winners")).toBeVisible();
});

test("a saved picture and an optional number can be taken off again", async ({ office }) => {
  const picture = office.page.getByRole("img", { name: "Picture" });
  await startCampaign(office);
  await office.page.getByLabel("Choose a picture").setInputFiles(PICTURE);
  await expect(picture).toBeVisible();
  await saveDraft(office);

  await office.press("Remove picture");
  await expect(picture).toBeHidden();
  await office.field("Steps within the period").clear();
  const { imageUrl, requiredSteps } = await saveDraft(office);
  expect([imageUrl, requiredSteps]).toEqual([undefined, undefined]);
});

test("two editors' changes to one notice both survive a conflict", async ({ office, otherTab }) => {
  await office.open("/notices/new");
  await office.field("Title (Japanese)").fill("最初の題");
  await saveDraft(office);
  await otherTab.page.goto(office.page.url());
  await otherTab.field("Title (Japanese)").fill("同僚の題");
  await saveDraft(otherTab);

  await office.field("Text (Japanese)").fill("私の本文");
  await office.press("Save draft");
  await expect(office.dialog).toContainText("同僚の題");
  await office.press("Keep my changes");
  await expect(office.field("Title (Japanese)")).toHaveValue("同僚の題");
  expect(await saveDraft(office)).toMatchObject({ title: "同僚の題", body: "私の本文" });
});

test("a save that fails offline keeps the form for another try", async ({ office }) => {
  await office.open("/notices/new");
  await office.field("Title (Japanese)").fill("圏外のお知らせ");
  await office.page.context().setOffline(true);
  await office.press("Save draft");
  await expect(office.page.getByRole("alert")).toContainText("cannot be reached");
  await office.page.context().setOffline(false);
  expect((await saveDraft(office)).title).toBe("圏外のお知らせ");
});

test("leaving unsaved work asks first", async ({ office }) => {
  await office.open("/notices/new");
  await office.field("Title (Japanese)").fill("書きかけ");
  await office.follow("Audit log");
  await office.press("Keep editing");
  await expect(office.field("Title (Japanese)")).toHaveValue("書きかけ");
});
