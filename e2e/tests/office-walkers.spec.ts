import { downloadCsv } from "../support/downloads.ts";
import { undoDecisions } from "../support/draws.ts";
import { expect, test } from "../support/office.ts";

test.afterEach(({ database }) => undoDecisions(database));

test("a flagged walker is excluded, and readmitted", async ({ office }) => {
  await office.open("/fair-play");
  const suspect = office.page.getByRole("article").filter({ hasText: "184,320 steps" });

  await office.confirm("Exclude", suspect);
  await expect(office.text("Excluded “")).toBeVisible();
  await office.page.getByRole("radio", { name: "Excluded" }).click();
  await expect(suspect).toContainText("Readmit");
  await office.confirm("Readmit");

  await expect(office.text("Nobody is excluded")).toBeVisible();
});

test("the overview exports the chosen days", async ({ office }) => {
  await office.open("/");
  await office.page.getByRole("radio", { name: "7 days" }).click();

  const { lines } = await downloadCsv(office, "Export CSV");

  expect(lines.slice(1)).toHaveLength(7);
});

test("the overview's chart is read with the arrow keys", async ({ office }) => {
  await office.open("/");
  const chart = office.page.getByRole("figure").first();
  await chart.getByRole("application", { name: "Active walkers by day" }).focus();
  await expect(chart.getByRole("status")).toContainText(/Active walkers \d+/);
  const firstDay = await chart.getByRole("status").innerText();

  await office.page.keyboard.press("ArrowRight");

  await expect(chart.getByRole("status")).not.toHaveText(firstDay, { useInnerText: true });
});
