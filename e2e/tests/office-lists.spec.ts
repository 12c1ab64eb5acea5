import { expect, test } from "../support/office.ts";

test("leaving an item that was only read returns to the same search, with no question", async ({ office }) => {
  await office.open("/spots");
  await office.page.getByRole("searchbox").pressSequentially("lighthouse");
  await expect(office.page).toHaveURL(/search=lighthouse/);
  await office.follow("Cape Shionagi Lighthouse");
  await office.field("Latitude").press("Tab");
  await office.page.getByRole("main").getByRole("link", { name: "Spots" }).click();
  await expect(office.page.getByRole("searchbox")).toHaveValue("lighthouse");
});

test("a search waits until the kana are converted", async ({ office, context }) => {
  const { page } = office;
  const searches = new Set();
  page.on("framenavigated", (frame) => searches.add(new URL(frame.url()).searchParams.get("search")));
  await page.clock.install();
  await office.open("/spots");
  await page.getByRole("searchbox").focus();
  const keyboard = await context.newCDPSession(page);

  await keyboard.send("Input.imeSetComposition", { text: "とうだい", selectionStart: 4, selectionEnd: 4 });
  await page.clock.runFor(1000);
  await keyboard.send("Input.insertText", { text: "灯台" });

  await expect.poll(() => [...searches]).toEqual([null, "灯台"]);
});
