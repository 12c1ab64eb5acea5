import { DAY_MS } from "@machiayumi/contract";
import { beforeEach, expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { addContent, addImage } from "../../test/content.ts";
import { deleteUnusedImages } from "../usage.ts";

const backend = setUpBackend();
let path;

beforeEach(async () => {
  path = await addImage(backend);
});

async function statusAfterDays(days) {
  backend.clock.advance(days * DAY_MS);
  await deleteUnusedImages(backend.database, backend.clock.now());
  return (await backend.server.inject(path)).statusCode;
}

it("removes a picture that no item has used in a week", async () => {
  expect(await statusAfterDays(8)).toBe(404);
});

it("keeps a picture whose form may still be open", async () => {
  expect(await statusAfterDays(6)).toBe(200);
});

it("starts the week again when the picture is uploaded again", async () => {
  backend.clock.advance(6 * DAY_MS);
  await addImage(backend);

  expect(await statusAfterDays(2)).toBe(200);
});

it("keeps a draft's picture", async () => {
  await addContent(backend, "spots", { photoUrl: path }, "draft");

  expect(await statusAfterDays(8)).toBe(200);
});

it("keeps a picture that has since been replaced, for the albums that hold it", async () => {
  await addContent(backend, "milestones", { imageUrl: path });
  await addContent(backend, "milestones", { imageUrl: "/images/other.jpg" });

  expect(await statusAfterDays(8)).toBe(200);
});
