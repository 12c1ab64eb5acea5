import { TEST_EDITOR } from "@machiayumi/dev/sample-town/editors.ts";
import { expect, test } from "../support/office.ts";

test("an editor signs in by keyboard and lands on the page that they asked for", async ({ office }) => {
  await office.goTo("/notices");
  await office.field("Email address").fill(TEST_EDITOR.email);
  await office.page.keyboard.press("Tab");
  await office.page.keyboard.type(`${TEST_EDITOR.password}\n`);
  await expect(office.page.getByRole("heading", { name: "Notices" })).toBeVisible();
});

test("a wrong password is explained in the chosen language", async ({ office }) => {
  await office.goTo("/");
  await office.signIn({ ...TEST_EDITOR, password: "not the password" });
  await office.page.getByRole("radio", { name: "日本語" }).click();
  await expect(office.page.getByRole("alert")).toHaveText("メールアドレスまたはパスワードが正しくありません。");
});

test("a session that ends in mid-sentence loses nothing", async ({ office }) => {
  await office.open("/notices/new");
  await office.field("Title (Japanese)").fill("書きかけのお知らせ");
  await office.page.context().clearCookies();
  await office.press("Save draft");
  await office.field("Password").fill(TEST_EDITOR.password);
  await office.press("Sign in");
  await office.press("Save draft");
  await expect(office.page.getByRole("heading", { name: "書きかけのお知らせ" })).toBeVisible();
});

test("signing out asks about unsaved work first", async ({ office }) => {
  await office.open("/notices/new");
  await office.field("Title (Japanese)").fill("書きかけ");
  await office.chooseInAccountMenu("Sign out");
  await office.press("Discard changes");
  await expect(office.text("Sign in to the back office")).toBeVisible();
});

test("an added colleague signs in and chooses a password of their own", async ({ office }) => {
  const colleague = { email: `taro-${Date.now()}@shionagi.example`, password: "a first password" };
  await office.open("/editors");
  await office.press("Add an editor");
  await office.field("Name").fill("佐藤 太郎");
  await office.field("Email address").fill(colleague.email);
  await office.field("First password").fill(colleague.password);
  await office.press("Save");
  await expect(office.page.getByRole("table")).toContainText(colleague.email);

  await office.chooseInAccountMenu("Sign out");
  await office.signIn(colleague);
  await office.chooseInAccountMenu("Change my password");
  await office.field("Current password").fill(colleague.password);
  await office.field("New password").fill("a password of my own");
  await office.field("New password again").fill("a password of my own");
  await office.press("Change password");
  await expect(office.text("Your password has been changed")).toBeVisible();
});
