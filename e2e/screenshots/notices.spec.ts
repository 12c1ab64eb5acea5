import type { ContentReply, Notice } from "@machiayumi/contract";
import type { Page } from "@playwright/test";
import { expect, test } from "../support/scripted-notices.ts";

const LONGEST: Notice = {
  id: "longest",
  title: "令和九年度潮凪市健康づくり推進ウォーキング大会の開催に伴う交通規制について".repeat(3),
  titleEn: "Temporary traffic restrictions during the annual Shionagi health promotion walking festival. ".repeat(2),
  body: `案内（https://example.com/${"kenkouzukuri".repeat(6)}.html）、地図はhttps://example.com/mapをご覧ください。`,
  publishedAt: new Date().toISOString(),
};

function answerWithNotices(page: Page, notices: Notice[]) {
  return page.route(/:\d+\/content(\?|$)/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...((await response.json()) as ContentReply), notices } });
  });
}

test("the town's notices, and one that is pushed", async ({ app }) => {
  const { t, press, shoot } = app;
  await app.loadSeasonedWalker();
  await app.text(t("notices.seeAll")).evaluate((label) => label.scrollIntoView({ block: "center" }));
  await shoot("notices-home");
  await press(t("notices.title"));
  await shoot("notices-list");
  await press(/ウォーキング教室|walking class/);
  await shoot("notices-detail");
  await press(t("common.back"));
  await press(t("notices.markAllRead"));
  await shoot("notices-all-read");
  await press(t("common.back"));
  await press(t("settings.title"));
  await app.text(t("notices.status.change")).evaluate((row) => row.scrollIntoView({ block: "center" }));
  await shoot("notices-settings-on");

  await press(t("settings.deletion.action"));
  await app.control("Send a notice");
  await expect(app.text(/夕暮れの港|Harbour sunset/)).toBeVisible();
  await app.control("Withdraw the sent notices");
  await shoot("notices-banner");
  await press(/^Notification: /);
  await expect(app.text(t("notices.withdrawn.title"))).toBeVisible();
  await shoot("notices-withdrawn");
});

test("notices before any have arrived, with notifications refused", async ({ app, page }) => {
  const { t, press, shoot } = app;
  const held = Promise.withResolvers<undefined>();
  await page.route(/:\d+\/content(\?|$)/, (route) => held.promise.then(() => route.abort()));
  await Promise.all([page.waitForRequest(/\/content$/), app.control("Start as a new walker")]);
  await app.onboard({ allow: false });
  await press(t("notices.title"));
  await shoot("notices-loading");
  held.resolve(undefined);
  await expect(app.text(t("notices.offlineHint"))).toBeVisible();
  await shoot("notices-offline");

  await answerWithNotices(page, []);
  await press(t("common.retry"));
  await expect(app.text(t("notices.empty.title"))).toBeVisible();
  await shoot("notices-empty");
  await press(t("common.back"));
  await press(t("settings.title"));
  await app.text(t("notices.status.turnOn")).evaluate((button) => button.scrollIntoView({ block: "center" }));
  await shoot("notices-settings-off");

  await answerWithNotices(page, [LONGEST]);
  await app.control("Restart the app");
  await press(t("notices.titleWithUnread", { unread: 1 }));
  await shoot("notices-list-longest");
  await press(/交通規制|traffic restrictions/);
  await shoot("notices-detail-longest");
});
