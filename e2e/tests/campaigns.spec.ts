import { fillRallyForm, showCodeUntil } from "../support/campaigns.ts";
import { expect, test } from "../support/fixtures.ts";

test("a new walker goes from the first stamp to a stored entry", async ({ app, database }) => {
  const { t, press } = app;
  await app.onboard();
  await press(t("scan.title"));
  await app.answerPrompt(true);
  await app.control("Check in at No. 1 Headframe");
  await app.answerPrompt(true);
  await expect(app.text(t("scan.stamped"))).toBeVisible();

  for (const spot of ["Cape Shionagi Lighthouse", "Old Customs House", "Shionagi River Brick Bridge", "Old Station"]) {
    await press(t("common.close"));
    await showCodeUntil(app, `Check in at ${spot}`, spot);
  }
  await press(t("scan.seeCard"));
  for (let walks = 0; walks < 5; walks++) await app.control("Walk 10,000 steps");

  await press(t("campaigns.enter"));
  await fillRallyForm(app);
  await press(t("entry.toReview"));
  await press(t("entry.consent.agree"), "checkbox");
  await press(t("entry.send"));

  const receipt = await app.text(/^\d{4}-\d{4}$/).innerText();
  const stored = await database.selectFrom("entries").select("fields").where("receipt", "=", receipt).execute();
  expect(stored.map(({ fields }) => fields)).toEqual([
    {
      name: "潮田 花子",
      kana: "シオタ ハナコ",
      postalCode: "836-0001",
      address: "潮凪市本町1-2-3 しおかぜハイツ201",
      phone: "09012345678",
    },
  ]);
});

test("a refused entry form scrolls its first wrong field into view, label and all", async ({ app }) => {
  const { t, press } = app;
  await app.control("320 pt");
  await app.loadSeasonedWalker();
  await press(t("common.tabs.Campaigns"), "tab");
  await press(/You qualify/);
  await press(t("campaigns.enter"));

  await press(t("entry.toReview"));

  await expect(app.text(/^Name$/)).toBeInViewport({ ratio: 1 });
});
