import type { Language } from "@machiayumi/contract";
import { OFFICE_HEADER, type Credentials } from "@machiayumi/contract/admin/editors";
import { TEST_EDITOR } from "@machiayumi/dev/sample-town/editors.ts";
import { expect, type Locator, type Page } from "@playwright/test";
import { en } from "../../web/src/app/locales/en.ts";
import { ja } from "../../web/src/app/locales/ja.ts";
import { OFFICE_URL } from "./addresses.ts";
import { test as base } from "./fixtures.ts";

/** The back office in one tab. `texts` are its texts in the test's language. */
function officeIn(page: Page, url: string, language: Language) {
  const texts = { ja, en }[language];
  const dialog = page.getByRole("dialog").last();
  const field = (label: string) => page.getByRole("textbox", { name: label, exact: true });
  const press = (name: string) => page.getByRole("button", { name, exact: true }).click();
  const follow = (name: string) => page.getByRole("link", { name }).first().click();
  const text = (wanted: string) => page.getByText(wanted).first();
  const goTo = (path: string) => page.goto(url + path);

  async function signIn({ email, password }: Credentials = TEST_EDITOR) {
    await field(texts.signIn.email).fill(email);
    await field(texts.signIn.password).fill(password);
    await press(texts.signIn.submit);
  }

  /** Opens an address below /admin as the test editor, without the sign-in page. */
  async function open(path: string) {
    const { email, password } = TEST_EDITOR;
    const reply = await page.request.post(`${url}/api/session`, {
      headers: { [OFFICE_HEADER]: "1" },
      data: { email, password },
    });
    await expect(reply).toBeOK();
    await goTo(path);
    await expect(page.locator("#main")).toBeVisible();
  }

  /** Presses a button, and then the button of the same name in its question. */
  async function confirm(name: string, within: Locator | Page = page) {
    await within.getByRole("button", { name, exact: true }).click();
    await dialog.getByRole("button", { name, exact: true }).click();
  }

  async function chooseInAccountMenu(name: string) {
    await page.getByRole("complementary").getByRole("button").click();
    await page.getByRole("menuitem", { name }).click();
  }

  function chooseFile(name: string, ...lines: string[]) {
    const buffer = Buffer.from(lines.join("\r\n"));
    return page.locator("input[type=file]").setInputFiles({ name, mimeType: "text/plain", buffer });
  }

  return {
    page,
    texts,
    dialog,
    field,
    press,
    follow,
    text,
    goTo,
    signIn,
    open,
    confirm,
    chooseInAccountMenu,
    chooseFile,
  };
}

export type Office = ReturnType<typeof officeIn>;

/** `office` is a tab of its own, so a test can use `app` beside it. `otherTab` shares its session. */
export const test = base.extend<{ officeUrl: string; office: Office; otherTab: Office }>({
  officeUrl: [OFFICE_URL, { option: true }],
  async office({ context, officeUrl, language }, use) {
    const faults: string[] = [];
    const page = await context.newPage();
    await page.addInitScript((chosen) => localStorage.setItem("machiayumi.language", chosen), language);
    // Vite's dev server would otherwise reload the page whenever a file is saved.
    await page.routeWebSocket(/\/admin\//, () => undefined);
    page.on("pageerror", (error) => faults.push(error.message));
    await page.addInitScript(() => {
      addEventListener("securitypolicyviolation", ({ violatedDirective, blockedURI }) => {
        throw new Error(`The policy's ${violatedDirective} blocked ${blockedURI}.`);
      });
    });
    await use(officeIn(page, officeUrl, language));
    expect(faults).toEqual([]);
  },
  otherTab: async ({ context, officeUrl, language }, use) =>
    use(officeIn(await context.newPage(), officeUrl, language)),
});

export { expect };
