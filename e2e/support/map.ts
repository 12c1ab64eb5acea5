import { expect, type Page } from "@playwright/test";
import type { Preview } from "./preview.ts";

/** The map that is in view. Positions are in points from its middle. */
export function mapOf(page: Page, app: Preview) {
  const map = app.phone.getByTestId("map").filter({ visible: true }).last();

  async function settle() {
    // A change takes a moment to reach the map, which is not busy until then.
    await page.waitForTimeout(300);
    await expect(map).toHaveAttribute("aria-busy", "false", { timeout: 60_000 });
  }

  async function pointAt(right = 0, down = 0) {
    await settle();
    const box = await map.boundingBox();
    if (!box) throw new Error("No map is in view.");
    return { x: box.x + box.width / 2 + right, y: box.y + box.height / 2 + down };
  }

  async function tap(right = 0, down = 0, { heldMs = 0 } = {}) {
    const { x, y } = await pointAt(right, down);
    await page.mouse.click(x, y, { delay: heldMs });
  }

  return {
    settle,
    pointAt,
    tap,
    longPress: (right = 0, down = 0) => tap(right, down, { heldMs: 900 }),
    open: () => app.press(app.t("common.tabs.Map"), "tab").then(settle),
    shoot: (name: string) => settle().then(() => app.shoot(name)),
  };
}
