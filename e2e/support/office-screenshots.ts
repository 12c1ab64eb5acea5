import { expect, test as base, type Office } from "./office.ts";
import { saveScreenshot } from "./preview.ts";

/** The wider phone's look stands for a desk, and the narrower one's for a narrow window. */
export const test = base.extend({
  viewport: ({ phoneWidth }, use) =>
    use(phoneWidth === 320 ? { width: 320, height: 1400 } : { width: 1440, height: 1000 }),
});

/** Takes the picture once `proof` is on the page and nothing is still loading. */
export async function shoot({ page, texts }: Office, name: string, proof: string) {
  await expect(page.getByText(proof).filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByText(texts.common.loading).or(page.locator("[aria-busy=true]"))).toHaveCount(0);
  await saveScreenshot(page, `office-${name}`);
  const overflow = await page.evaluate(() => document.documentElement.scrollWidth - innerWidth);
  expect.soft(overflow, `${name} scrolls sideways`).toBeLessThanOrEqual(0);
}
