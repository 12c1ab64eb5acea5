import path from "node:path";
import sharp from "sharp";
import { openArTab, setUpAr } from "../support/ar.ts";
import { expect, test } from "../support/fixtures.ts";
import type { Preview } from "../support/preview.ts";

const PONY = path.join(import.meta.dirname, "../../dev/sample-town/pictures/ar-pit-pony.svg");
const SAMPLE_SIDE = 48;

/** A small RGBA copy of the square in the middle of a picture, `share` of its width across. */
async function middleOf(picture: Buffer, share: number): Promise<Buffer> {
  const { width, height } = await sharp(picture).metadata();
  const side = Math.round(width * share);
  const corner = { left: Math.round((width - side) / 2), top: Math.round((height - side) / 2) };
  const square = sharp(picture).extract({ ...corner, width: side, height: side });
  return square.resize(SAMPLE_SIDE).ensureAlpha().raw().toBuffer();
}

/** The share of `wanted`'s opaque pixels that have about the same colour in `found`. */
function likeness(wanted: Buffer, found: Buffer): number {
  const pixels = Array.from({ length: SAMPLE_SIDE ** 2 }, (_, index) => index * 4);
  const opaque = pixels.filter((pixel) => wanted[pixel + 3] === 255);
  const isClose = (byte: number) => Math.abs(wanted.readUInt8(byte) - found.readUInt8(byte)) < 32;
  return opaque.filter((pixel) => [pixel, pixel + 1, pixel + 2].every(isClose)).length / opaque.length;
}

/** The pony is at eye level and towards its spot, which is north of where the walker stands. */
async function faceThePony(app: Preview) {
  await openArTab(app);
  await setUpAr(app);
  await app.control("Stand at No. 1 Headframe");
  await app.press("Start AR");
  await app.press("I have stopped");
  await expect(app.text("Tap the picture to read its story")).toBeVisible();
}

async function takePhoto({ press, controls }: Preview): Promise<Buffer> {
  await press("Take a photo");
  const dataUri = await controls.getByRole("img", { name: "Saved photo 1" }).getAttribute("src");
  return Buffer.from(dataUri?.split(",")[1] ?? "", "base64");
}

test("the photo in the gallery holds the artwork", async ({ app }) => {
  await faceThePony(app);
  const photo = await takePhoto(app);
  const artwork = await sharp(PONY).png().toBuffer();
  expect(likeness(await middleOf(artwork, 1), await middleOf(photo, 0.75))).toBeGreaterThan(0.9);
});

test("with the artwork off centre, the photo matches what was on screen", async ({ app }) => {
  await faceThePony(app);
  await app.control("Turn right");
  await app.control("Tilt up");
  const artwork = app.phone.getByTestId("floating-artwork");
  // Hovering waits until the artwork has stopped moving.
  await artwork.hover();
  const onScreen = await app.phone.screenshot();

  const photo = await takePhoto(app);

  expect(likeness(await middleOf(onScreen, 1), await middleOf(photo, 1))).toBeGreaterThan(0.97);
});

test("the photo has the pavement where the shutter was", async ({ app }) => {
  await faceThePony(app);
  const photo = sharp(await takePhoto(app));
  const { width, height } = await photo.metadata();
  const bottom = await photo
    .extract({ left: 0, top: height - 100, width, height: 100 })
    .greyscale()
    .raw()
    .toBuffer();
  // The controls sit on a dark band, and all of the pavement is pale.
  expect(Math.min(...bottom)).toBeGreaterThan(140);
});

test("a tap on the artwork, where it has floated to, opens its story", async ({ app }) => {
  await faceThePony(app);
  await app.control("Turn left");
  await app.press("Picture at No. 1 Headframe");
  await expect(app.text(/sturdy ponies/)).toBeVisible();
});

test("dragging the street turns the phone away from the artwork", async ({ app }) => {
  await faceThePony(app);
  await app.phone.dragTo(app.phone, { sourcePosition: { x: 20, y: 150 }, targetPosition: { x: 370, y: 150 } });
  await expect(app.text("Turn to your right")).toBeVisible();
});
