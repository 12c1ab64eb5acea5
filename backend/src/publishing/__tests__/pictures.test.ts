import { IMAGE_MAX_BYTES } from "@machiayumi/contract/admin/content";
import sharp from "sharp";
import { expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { plainPicture } from "../../test/content.ts";
import { auditLines } from "../../test/editors.ts";
import { setUpEditor } from "./editing.ts";

const backend = setUpBackend();
const editor = setUpEditor(backend);

const upload = async (bytes) =>
  (await editor.post("/images", bytes, { "content-type": "application/octet-stream" })).json();
const uploadPhoto = async () => upload(await plainPicture(3200, 2400).jpeg().toBuffer());

it("serves an uploaded photo to phones, resized", async () => {
  const reply = await backend.server.inject((await uploadPhoto()).path);
  expect(await sharp(reply.rawPayload).metadata()).toMatchObject({ width: 1600, height: 1200 });
});

it("serves a thumbnail to editors", async () => {
  const reply = await editor.get(`${(await uploadPhoto()).path}/thumbnail`);
  expect(await sharp(reply.rawPayload).metadata()).toMatchObject({ width: 192, height: 144 });
});

it("records who uploaded a picture", async () => {
  const { path } = await uploadPhoto();
  expect(await auditLines(backend)).toEqual([{ editorName: editor.name, action: "image_uploaded", subject: path }]);
});

it.each(["", "名称,緯度,経度"])("refuses the file %j as no picture", async (text) => {
  expect((await upload(Buffer.from(text))).code).toBe("unreadable_image");
});

it("refuses a file over the size limit", async () => {
  expect((await upload(Buffer.alloc(IMAGE_MAX_BYTES + 1))).code).toBe("body_too_large");
});
