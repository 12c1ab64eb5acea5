import { hash } from "node:crypto";
import type { Database } from "../database/database.ts";
import { prepareImage } from "./prepare-image.ts";

/** The path is made from the picture's bytes, so saving it twice stores it once. */
export async function saveImage(database: Database, upload: Uint8Array, now: number) {
  const { extension, ...image } = await prepareImage(upload);
  const path = `/images/${hash("sha256", image.bytes).slice(0, 32)}.${extension}`;
  await database
    .insertInto("images")
    .values({ ...image, path, createdAt: new Date(now) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { path, width: image.width, height: image.height };
}

export function findImage(database: Database, path: string) {
  return database.selectFrom("images").select(["contentType", "bytes"]).where("path", "=", path).executeTakeFirst();
}
