import { expect } from "@playwright/test";
import type { Preview } from "./preview.ts";

export const RALLY = /近代化遺産スタンプラリー|Industrial Heritage Stamp Rally/;

/** Holds a code up again if need be, because the scanner passes over one that it saw a moment ago. */
export async function showCodeUntil(app: Preview, control: string, words: string): Promise<void> {
  await expect(async () => {
    await app.control(control);
    await expect(app.text(words)).toBeVisible({ timeout: 2000 });
  }).toPass({ timeout: 30_000 });
}

/** Fills the rally's form as people really type. */
export async function fillRallyForm({ phone, t }: Preview): Promise<void> {
  const typed = [
    ["name", "潮田\u3000花子 "],
    ["kana", "しおた ﾊﾅｺ"],
    ["postalCode", "〒８３６ー０００１"],
    ["address", "潮凪市本町１ー２ー３ しおかぜハイツ２０１"],
    ["phone", "０９０−１２３４−５６７８"],
  ] as const;
  for (const [field, text] of typed) {
    await phone.getByRole("textbox", { name: t(`entry.fields.${field}.label`), exact: true }).fill(text);
  }
}
