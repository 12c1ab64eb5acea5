import { expect, test, type Office } from "../support/office.ts";
import { saveScreenshot } from "../support/preview.ts";

const LISTS = ["spots", "routes", "ar-assets", "milestones", "notices", "campaigns"];

// The wider phone's look stands for a desk, and the narrower one's for a narrow window.
test.use({ viewport: ({ phoneWidth }, use) => use({ width: phoneWidth === 320 ? 320 : 1440, height: 900 }) });

async function shoot({ page, texts }: Office, name: string) {
  await expect(page.getByText(texts.common.loading)).toHaveCount(0);
  await expect(page.locator("[aria-busy=true]")).toHaveCount(0);
  await saveScreenshot(page, `office-${name}`);
}

test("signing in", async ({ office }) => {
  await office.goTo("/");
  await office.field(office.texts.signIn.email).focus();
  await shoot(office, "sign-in");
  await office.open("/notices");
  await office.page.context().clearCookies();
  await office.page.getByRole("searchbox").fill("港");
  await expect(office.dialog).toBeVisible();
  await shoot(office, "session-ended");
});

test("the list and an item of each kind", async ({ office }) => {
  await office.open("/");
  for (const list of LISTS) {
    await office.goTo(`/${list}`);
    const firstRow = office.page.getByRole("table").getByRole("link").first();
    await expect(firstRow).toBeVisible();
    await shoot(office, list);
    await firstRow.click();
    await expect(office.text(office.texts.content.texts.hint)).toBeVisible();
    await shoot(office, `${list}-edit`);
  }
});

test("refusals and questions while editing", async ({ office }) => {
  const { content, kinds } = office.texts;
  await office.open("/campaigns/new");
  await office.press(content.editor.publish);
  await shoot(office, "campaign-errors");
  await office.press(content.spotPicker.title);
  await office.dialog.locator("[aria-pressed]").first().click();
  await shoot(office, "spot-picker");
  await office.press(content.spotPicker.done);
  await office.follow(kinds.campaigns);
  await expect(office.dialog).toBeVisible();
  await shoot(office, "unsaved");
  await office.press(office.texts.unsaved.discard);

  await office.goTo("/spots/s9/edit");
  await office.confirm(content.editor.withdraw);
  await expect(office.text(content.problems.spot_in_use)).toBeVisible();
  await shoot(office, "spot-in-use");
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
  await expect(office.text(conflict.both)).toBeVisible();
  await expect(office.text(editor.saved.draft)).toBeHidden();
  await shoot(office, "conflict");
  await office.press(conflict.takeTheirs);
  await office.confirm(editor.delete);
  await expect(office.text(editor.deleted)).toBeVisible();
});

test("a list with no matches, and one that cannot load", async ({ office }) => {
  const { common } = office.texts;
  await office.open("/spots?search=zzz");
  await expect(office.text(common.noMatches)).toBeVisible();
  await shoot(office, "no-matches");
  await office.page.context().setOffline(true);
  await office.page.getByRole("searchbox").fill("港");
  await expect(office.text(common.loadFailed)).toBeVisible();
  await shoot(office, "offline");
});

test("editors, the password and the audit log", async ({ office, phoneWidth }) => {
  const { editors, audit } = office.texts;
  await office.open("/editors");
  await shoot(office, "editors");
  await office.press(editors.add);
  await shoot(office, "editors-add");
  await office.goTo("/password");
  await expect(office.text(editors.own.description)).toBeVisible();
  await shoot(office, "password");
  await office.goTo("/audit");
  await expect(office.text(audit.description)).toBeVisible();
  await shoot(office, "audit");
  if (phoneWidth === 320) await office.press(office.texts.shell.menu);
  await office.page.locator("[aria-haspopup=menu]:visible").click();
  await shoot(office, "account-menu");
});
