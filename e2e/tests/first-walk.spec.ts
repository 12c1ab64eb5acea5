import { expect, test } from "../support/fixtures.ts";

test("a new walker's steps show on Home, reach PostgreSQL and outlive a reload", async ({ app, page, database }) => {
  const nickname = `Hana${Date.now() % 100_000}`;
  await app.onboard({ nickname });

  await app.control("Walk 1,000 steps");
  await expect(app.phone.getByLabel("Today: 1,000 steps")).toBeVisible();

  // Steps are sent when the app opens.
  await page.reload();
  const stored = database
    .selectFrom("dailySteps")
    .innerJoin("walkers", "walkers.id", "dailySteps.walkerId")
    .where("nickname", "=", nickname)
    .select("steps");
  await expect.poll(() => stored.execute()).toEqual([{ steps: 1000 }]);

  await app.control("Airplane mode");
  await app.control("Health data: allowed");
  await app.control("Motion: allowed");
  await page.reload();
  await expect(app.phone.getByLabel("Today: 1,000 steps")).toBeVisible();
});

test("a second tab says why the preview cannot open there", async ({ app, page, context }) => {
  await app.onboard();
  const second = await context.newPage();
  await second.goto(page.url());
  await expect(second.getByText("It works in one tab at a time")).toBeVisible();
});
