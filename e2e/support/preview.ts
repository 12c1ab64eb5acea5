import path from "node:path";
import type { Language } from "@machiayumi/contract";
import { expect, test, type Locator, type Page } from "@playwright/test";
import { TRANSLATORS } from "../../app/src/i18n/index.ts";
import { PREVIEW_URL } from "./addresses.ts";

type Role = Parameters<Page["getByRole"]>[0];

/** Saves e2e/output/screenshots/<look>/<name>.png, once the pictures in it have loaded. */
export async function saveScreenshot(page: Page, name: string, part: Locator | Page = page): Promise<void> {
  await page.waitForTimeout(300);
  await page.waitForFunction(() => {
    for (const image of document.images) image.loading = "eager";
    return [...document.images].every((image) => image.complete);
  });
  const folder = path.join(import.meta.dirname, "../output/screenshots", test.info().project.name);
  await part.screenshot({ path: path.join(folder, `${name}.png`) });
}

/** Opens the preview as a new walker. `t` gives the app's texts in the test's language. */
export async function openPreview(page: Page, language: Language, phoneWidth: number) {
  const phone = page.getByTestId("phone");
  const controls = page.getByTestId("controls");
  const { t } = TRANSLATORS[language];

  const press = (name: string | RegExp, role: Role = "button") => phone.getByRole(role, { name }).first().click();
  const text = (wanted: string | RegExp) => phone.getByText(wanted).filter({ visible: true }).first();
  const answerPrompt = (allow: boolean) => press(allow ? "許可 / Allow" : "許可しない / Refuse");

  /** Presses one of the preview's controls, after opening the section that holds it. */
  async function control(name: string | RegExp) {
    const button = page.getByRole("button", { name, exact: true, includeHidden: true });
    const section = controls.getByRole("group").filter({ has: button });
    await section.waitFor();
    if (await section.locator(button).isHidden()) await section.getByRole("button", { expanded: false }).click();
    await section.locator(button).click();
  }

  async function onboard({ allow = true, nickname = "" } = {}) {
    if (language === "en") await press("English", "tab");
    await press(t("onboarding.welcome.agree"));
    await phone.getByRole("textbox").fill(nickname);
    await press(t("onboarding.next"));
    for (const name of ["health", "motion", "notifications"] as const) {
      await expect(text(t(`onboarding.${name}.title`))).toBeVisible();
      await press(t("onboarding.next"));
      await answerPrompt(allow);
    }
    await expect(phone.getByRole("tab", { name: t("common.tabs.Home") })).toBeVisible();
  }

  async function loadSeasonedWalker() {
    await control("Load a seasoned walker");
    await expect(phone.getByRole("tab", { name: "ホーム" })).toBeVisible({ timeout: 60_000 });
    if (language === "ja") return;
    await press("設定");
    await press("English", "tab");
    await press("Back");
  }

  // A dev server would otherwise reload the page whenever a file is saved.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  await page.goto(PREVIEW_URL);
  await control(`${phoneWidth} pt`);
  await expect(text("まちあゆみ")).toBeVisible();

  const shoot = (name: string) => saveScreenshot(page, name, phone);
  return { phone, controls, t, press, control, text, answerPrompt, onboard, loadSeasonedWalker, shoot };
}

export type Preview = Awaited<ReturnType<typeof openPreview>>;
