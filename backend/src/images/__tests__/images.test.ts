import { IMAGE_MAX_BYTES } from "@machiayumi/contract/admin/content";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { addImage, plainPicture } from "../../test/content.ts";
import { refusalOf } from "../../test/replies.ts";
import { saveImage } from "../store.ts";

const backend = setUpBackend();
const save = (bytes) => saveImage(backend.database, bytes, backend.clock.now());

async function served(picture) {
  const { path } = await save(await picture.toBuffer());
  return sharp((await backend.server.inject(path)).rawPayload);
}

describe("a saved picture", () => {
  it("is turned upright", async () => {
    const picture = await served(plainPicture(40, 30).withMetadata({ orientation: 6 }).jpeg());

    expect(await picture.metadata()).toMatchObject({ width: 30, height: 40 });
  });

  it("loses the place where it was taken", async () => {
    const picture = await served(
      plainPicture()
        .withExif({ IFD3: { GPSLatitude: "33/1 1/1 30/1" } })
        .jpeg(),
    );

    expect((await picture.metadata()).exif).toBeUndefined();
  });

  it("is shrunk to 1600 pixels on its long side", async () => {
    const picture = await served(plainPicture(3200, 1600).jpeg());

    expect(await picture.metadata()).toMatchObject({ width: 1600, height: 800 });
  });

  it("keeps its transparency", async () => {
    const picture = await served(plainPicture().ensureAlpha(0.5).png());

    expect((await picture.stats()).isOpaque).toBe(false);
  });

  it("gets the same path each time", async () => {
    expect(await addImage(backend)).toBe(await addImage(backend));
  });
});

describe("an upload", () => {
  it.each([
    ["is empty", async () => Buffer.alloc(0)],
    ["is text", async () => Buffer.from("not a picture")],
    ["is SVG", async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ["is cut short", async () => (await plainPicture(800, 600).jpeg().toBuffer()).subarray(0, 1000)],
  ])("that %s is refused as unreadable", async (_, makeBytes) => {
    await expect(save(await makeBytes())).rejects.toMatchObject({ body: { code: "unreadable_image" } });
  });

  it("over the byte limit is refused", async () => {
    await expect(save(Buffer.alloc(IMAGE_MAX_BYTES + 1))).rejects.toMatchObject({ body: { code: "body_too_large" } });
  });

  it("whose header claims too many pixels is refused", async () => {
    const jpeg = await plainPicture().jpeg().toBuffer();
    const frameHeader = jpeg.indexOf("ffc0", 0, "hex");
    jpeg.writeUInt16BE(9000, frameHeader + 5);
    jpeg.writeUInt16BE(9000, frameHeader + 7);

    await expect(save(jpeg)).rejects.toMatchObject({ body: { code: "too_many_pixels" } });
  });
});

describe("GET /images/{name}", () => {
  it("may be cached for good and shown on another origin", async () => {
    const reply = await backend.server.inject(await addImage(backend));

    expect(reply.headers).toMatchObject({
      "content-type": "image/jpeg",
      "cache-control": "public, max-age=31536000, immutable",
      "cross-origin-resource-policy": "cross-origin",
    });
  });

  it("does not let a missing picture be cached", async () => {
    const reply = await backend.server.inject("/images/missing.jpg");

    expect(refusalOf(reply)).toBe("404 not_found");
    expect(reply.headers["cache-control"]).toBeUndefined();
  });

  it("refuses a name with a NUL byte", async () => {
    expect(refusalOf(await backend.server.inject("/images/a%00.jpg"))).toBe("400 invalid_request");
  });
});
