import { hash } from "node:crypto";
import type { Database } from "../database/database.ts";
import { prepareImage } from "./prepare-image.ts";

/** The path is made from the picture's bytes, so saving it twice stores it once. */
export async function saveImage(database: Database, upload: Uint8Array, now: number) {
  const { extension, ...image } = await prepareImage(upload);
  const path = `/images/${hash("sha256", image.bytes).slice(0, 32)}.${extension}`;
  const uploadedAt = new Date(now);
  await database
    .insertInto("images")
    .values({ ...image, path, uploadedAt })
    .onConflict((conflict) => conflict.column("path").doUpdateSet({ uploadedAt }))
    .execute();
  return { path, width: image.width, height: image.height };
}

export function findImage(database: Database, path: string) {
  return database.selectFrom("images").select(["contentType", "bytes"]).where("path", "=", path).executeTakeFirst();
}
