import { downloadCsv } from "../support/downloads.ts";
import { holdDraw, READY_TO_DRAW, undoDecisions } from "../support/draws.ts";
import { expect, test } from "../support/office.ts";

test.afterEach(({ database }) => undoDecisions(database));

test("an editor goes from the home page to a file of winners", async ({ office }) => {
  await office.open("/");
  await office.follow("Hold the draw: Sea Breeze Walk");

  const places = await holdDraw(office, "２", "1");
  const { name, lines } = await downloadCsv(office, "Export winners");

  await expect(places).toContainText(["Winner", "Winner", "Reserve"]);
  expect(name).toBe("Winners_Sea Breeze Walk.csv");
  expect(lines).toEqual([
    expect.stringMatching(/^\uFEFF"Order drawn","Result"/),
    expect.stringMatching(/^1,"Winner"/),
    expect.stringMatching(/^2,"Winner"/),
  ]);
});

test("a duplicate is left out before the draw, and put back", async ({ office }) => {
  await office.open(`${READY_TO_DRAW}?view=draw`);
  await office.follow("Review them first");
  const duplicate = office.page.getByRole("listitem").filter({ hasText: "Same phone as" }).first();

  await office.confirm("Leave out", duplicate);
  await expect(duplicate).toContainText("Left out");
  await office.confirm("Put back", duplicate);
  await expect(duplicate).toContainText("In the draw");
});

test("an export after the session has ended asks for the password", async ({ office }) => {
  await office.open(`${READY_TO_DRAW}?view=entries`);
  await expect(office.text("In the draw")).toBeVisible();
  await office.page.context().clearCookies();

  await office.press("Export CSV");

  await expect(office.field(office.texts.signIn.password)).toBeVisible();
});
