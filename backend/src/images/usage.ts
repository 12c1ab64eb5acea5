import { DAY_MS } from "@machiayumi/contract";
import { sql } from "kysely";
import type { Database } from "../database/database.ts";
import "./tables.ts";

// Far longer than a form stays open between an upload and its save.
const UNUSED_KEPT_MS = 7 * DAY_MS;

/** Such a picture is kept for good, since a phone's album may still show it after its item has changed. */
export async function markImagesUsed(database: Database, paths: string[]): Promise<void> {
  await database
    .updateTable("images")
    .set({ wasUsed: true })
    .where("path", "=", sql<string>`any(${paths})`)
    .execute();
}

export async function deleteUnusedImages(database: Database, now: number): Promise<void> {
  await database
    .deleteFrom("images")
    .where("wasUsed", "=", false)
    .where("uploadedAt", "<", new Date(now - UNUSED_KEPT_MS))
    .execute();
}
