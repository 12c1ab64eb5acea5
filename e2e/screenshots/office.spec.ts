import { shoot, test } from "../support/office-screenshots.ts";
import { expect, type Office } from "../support/office.ts";

const LISTS = ["spots", "routes", "ar-assets", "milestones", "notices", "campaigns"];

test("signing in", async ({ office }) => {
  await office.goTo("/");
  await office.field(office.texts.signIn.email).focus();
  await shoot(office, "sign-in", office.texts.signIn.title);
  await office.open("/notices");
  await expect(office.page.getByRole("table")).toBeVisible();
  await office.page.context().clearCookies();
  await office.page.getByRole("searchbox").fill("港");
  await shoot(office, "session-ended", office.texts.signIn.expired);
});

test("the list and an item of each kind", async ({ office }) => {
  await office.open("/");
  for (const list of LISTS) {
    await office.goTo(`/${list}`);
    await shoot(office, list, office.texts.content.list.status);
    await office.page.getByRole("table").getByRole("link").first().click();
    await shoot(office, `${list}-edit`, office.texts.content.texts.hint);
  }
});

test("refusals and questions while editing", async ({ office }) => {
  const { content, kinds } = office.texts;
  await office.open("/campaigns/new");
  await office.press(content.editor.publish);
  await shoot(office, "campaign-errors", content.editor.invalid);
  await office.press(content.spotPicker.title);
  await office.dialog.locator("[aria-pressed]").first().click();
  await shoot(office, "spot-picker", content.spotPicker.description);
  await office.press(content.spotPicker.done);
  await office.follow(kinds.campaigns);
  await shoot(office, "unsaved", office.texts.unsaved.question);
  await office.press(office.texts.unsaved.discard);

  await office.goTo("/spots/s9/edit");
  await office.confirm(content.editor.withdraw);
  await shoot(office, "spot-in-use", content.problems.spot_in_use);
});

test("a conflict between two editors", async ({ office, otherTab }) => {
  const { editor, conflict } = office.texts.content;
  const title = ({ page }: Office) => page.getByRole("main").getByRole("textbox").first();
  await office.open("/notices/new");
  await title(office).fill("春のウォーキング大会");
  await office.press(editor.saveDraft);
  await office.page.waitForURL(/edit/);
  await otherTab.page.goto(office.page.url());
  await title(otherTab).fill("春のウォーキング大会（雨天中止）");
  await otherTab.press(editor.saveDraft);
  await expect(otherTab.text(editor.saved.draft)).toBeVisible();
  await title(office).fill("春のウォーキング大会を開きます");
  await office.press(editor.saveDraft);
  await expect(office.text(editor.saved.draft)).toBeHidden();
  await shoot(office, "conflict", conflict.both);
  await office.press(conflict.takeTheirs);
  await office.confirm(editor.delete);
  await expect(office.text(editor.deleted)).toBeVisible();
});

test("a list with no matches, and one that cannot load", async ({ office }) => {
  const { common } = office.texts;
  await office.open("/spots?search=zzz");
  await shoot(office, "no-matches", common.noMatches);
  await office.page.context().setOffline(true);
  await office.page.getByRole("searchbox").fill("港");
  await shoot(office, "offline", common.loadFailed);
});

test("editors, the password and the audit log", async ({ office, phoneWidth }) => {
  const { editors, audit } = office.texts;
  await office.open("/editors");
  await shoot(office, "editors", editors.description);
  await office.press(editors.add);
  await shoot(office, "editors-add", editors.addHint);
  await office.goTo("/password");
  await shoot(office, "password", editors.own.description);
  await office.goTo("/audit");
  await shoot(office, "audit", audit.description);
  if (phoneWidth === 320) await office.press(office.texts.shell.menu);
  await office.page.locator("[aria-haspopup=menu]:visible").click();
  await shoot(office, "account-menu", office.texts.shell.theme);
});
