import type { Locator, Page } from "@playwright/test";
import jsQR from "jsqr";
import sharp from "sharp";
import { expect, test } from "../support/office.ts";

async function scan(poster: Locator) {
  const { data, info } = await sharp(await poster.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height, { inversionAttempts: "dontInvert" })?.data;
}

/** The size of each printed page, in millimetres. */
async function print(page: Page) {
  const pdf = await page.pdf({ preferCSSPageSize: true, path: test.info().outputPath("posters.pdf") });
  const boxes = pdf.toString("latin1").matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g);
  return [...boxes].map((box) =>
    box
      .slice(1)
      .map((points) => Math.round((Number(points) / 72) * 25.4))
      .join("×"),
  );
}

test.use({ colorScheme: "dark" });

test("a spot's poster scans as the spot", async ({ office }) => {
  await office.open("/spots/s1/edit");
  await office.page.getByRole("main").getByRole("link", { name: "QR posters" }).click();

  expect(await scan(office.page.getByRole("article"))).toBe("app:spot:s1");
});

test("a campaign's poster scans as its check-in", async ({ office }) => {
  await office.open("/posters");
  await office.follow("Industrial Heritage Stamp Rally");

  expect(await scan(office.page.getByRole("article").first())).toBe("app:campaign:c1");
});

test("a poster keeps its dark ink in the dark theme", async ({ office }) => {
  await office.open("/posters/spots/s1");

  await expect(office.page.getByRole("article")).toHaveCSS("color", "rgb(28, 34, 48)");
});

test("a campaign with five spots prints on five A4 pages", async ({ office }) => {
  await office.open("/posters/campaigns/c1");
  await expect(office.page.getByRole("article")).toHaveCount(5);

  expect(await print(office.page)).toEqual(Array(5).fill("210×297"));
});
