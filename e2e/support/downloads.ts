import { readFile } from "node:fs/promises";
import type { Office } from "./office.ts";

/** Presses an export's button, and returns the saved file's name and lines. */
export async function downloadCsv(office: Office, button: string) {
  const [download] = await Promise.all([office.page.waitForEvent("download"), office.press(button)]);
  const text = await readFile(await download.path(), "utf8");
  return { name: download.suggestedFilename(), lines: text.trimEnd().split("\r\n") };
}
