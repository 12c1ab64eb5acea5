import { fillRallyForm, RALLY, showCodeUntil } from "../support/campaigns.ts";
import { expect, test } from "../support/fixtures.ts";

const scrollTo = (app, words) => app.text(words).evaluate((element) => element.scrollIntoView({ block: "start" }));

/** Changes the campaigns on their way to this one phone. */
function rewriteCampaigns(page, rewrite) {
  return page.route(/\/content(\?|$)/, async (route) => {
    const response = await route.fetch();
    const content = await response.json();
    await route.fulfill({ response, json: { ...content, campaigns: rewrite(content.campaigns) } });
  });
}

test("a seasoned walker finishes the rally and enters", async ({ app }) => {
  const { t, press, shoot } = app;
  await app.loadSeasonedWalker();
  await shoot("campaigns-home-banner");
  await press(t("common.tabs.Campaigns"), "tab");
  await expect(app.text("/ 50,000")).toBeVisible();
  await shoot("campaigns");
  await scrollTo(app, t("campaigns.sections.upcoming"));
  await shoot("campaigns-upcoming");
  await press(RALLY);
  await shoot("campaigns-detail");
  await scrollTo(app, t("campaigns.card.title"));
  await shoot("campaigns-stamp-card");
  await scrollTo(app, t("campaigns.rules.notSponsors"));
  await shoot("campaigns-rules");

  await press(t("campaigns.checkIn"));
  await showCodeUntil(app, "Check in at Shionagi River Brick Bridge", t("scan.stamped"));
  await shoot("campaigns-stamped");
  await press(t("common.close"));
  await showCodeUntil(app, "Check in at Old Station", t("scan.cardComplete"));
  await press(t("scan.seeCard"));
  await scrollTo(app, t("campaigns.card.title"));
  await shoot("campaigns-card-complete");

  await press(t("campaigns.enter"));
  await shoot("entry-form");
  await press(t("entry.toReview"));
  await shoot("entry-errors");
  await fillRallyForm(app);
  await press(t("entry.toReview"));
  await shoot("entry-review");
  await app.control("Airplane mode");
  await press(t("entry.consent.agree"), "checkbox");
  await press(t("entry.send"));
  await expect(app.text(t("common.offline"))).toBeVisible();
  await shoot("entry-offline");
  await app.control("Online");
  await press(t("common.retry"));
  await expect(app.text(t("entry.received"))).toBeVisible();
  await shoot("entry-receipt");
  await press(t("entry.finish"));
  await scrollTo(app, RALLY);
  await shoot("entry-entered");
});

test("the scanner and its refusals", async ({ app }) => {
  const { t, press, control, shoot } = app;
  async function shootAnswer(name, code, words) {
    await showCodeUntil(app, code, words);
    await shoot(`scan-${name}`);
    await press(t("common.close"));
  }

  await app.loadSeasonedWalker();
  await press(t("scan.title"));
  await shoot("scan");
  await press(t("scan.torch"), "switch");
  await showCodeUntil(app, "Show an unrelated code", t("scan.notAppCode.title"));
  await shoot("scan-unrelated");
  await shootAnswer("too-far", "Show app:campaign:c1 here", t("scan.tooFar.title"));
  await shootAnswer("not-started", "Show app:campaign:c3 here", t("scan.notStarted.title"));
  await shootAnswer("already-stamped", "Check in at Old Customs House", t("scan.alreadyStamped"));
  await control("Spot codes");
  await shootAnswer("spot", "Scan Old Station", t("spots.showOnMap"));
  await control("Campaign codes");
  await control("±150 m");
  await showCodeUntil(app, "Check in at Old Station", t("scan.busy"));
  await shoot("scan-waiting");
  await shootAnswer("too-rough", "Check in at Old Station", t("scan.refusals.position_too_rough.title"));
  await control("Location: allowed");
  await shootAnswer("location-denied", "Check in at Old Station", t("scan.refusals.location_denied.title"));
  await control("Camera: allowed");
  await shoot("scan-camera-denied");
});

test("a campaign with a long name, many spots and no picture", async ({ app, page }) => {
  const title = "市制施行百周年記念 親子三世代で歩く近代化遺産と健康マイレージ協力店めぐりスタンプラリー";
  const titleEn = "Centenary Three-Generation Heritage and Health Mileage Partner Shops Stamp Rally";
  const longest = (rally) => {
    const requiredCheckins = [...rally.requiredCheckins, "s31", "s32", "s33", "s39"];
    return { ...rally, title, titleEn, imageUrl: undefined, requiredSteps: 1_000_000, requiredCheckins };
  };
  await rewriteCampaigns(page, (all) => all.map((campaign) => (campaign.id === "c1" ? longest(campaign) : campaign)));
  await app.loadSeasonedWalker();
  await app.press(app.t("common.tabs.Campaigns"), "tab");
  await expect(app.text("/ 1,000,000")).toBeVisible();
  await app.shoot("campaigns-longest");
  await app.press(/市制施行|Centenary/);
  await scrollTo(app, app.t("campaigns.card.title"));
  await app.shoot("campaigns-longest-card");
});

test("a time when every campaign has ended", async ({ app, page }) => {
  const cutShort = (campaign) => ({ ...campaign, endsAt: campaign.startsAt, requiredSteps: 1000 });
  await rewriteCampaigns(page, (all) => all.filter(({ id }) => id !== "c3").map(cutShort));
  await app.loadSeasonedWalker();
  await app.press(app.t("common.tabs.Campaigns"), "tab");
  await expect(app.text(RALLY)).toBeVisible();
  await app.shoot("campaigns-ended");
});
