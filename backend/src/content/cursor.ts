import { sql } from "kysely";
import { z } from "zod";
import type { Database } from "../database/database.ts";

/**
 * What phones may see changes in two ways: an editor writes, or a scheduled notice comes due. A cursor names the latest
 * of each, as `<revision token>.<milliseconds>`, so it stays the same for exactly as long as the content does.
 */
export interface FeedPosition {
  revision: number;
  lastDueAt: Date;
}

const cursorPartsSchema = z.tuple([z.guid(), z.string().regex(/^\d{1,14}$/)]);

export async function currentCursor(database: Database, now: number): Promise<string> {
  const { rows } = await sql<{ token: string | null; lastDueAt: Date | null }>`
    select (select token from content_revisions order by number desc limit 1) as token,
           (select max(visible_from) from content_items where visible_from <= ${new Date(now)}) as last_due_at
  `.execute(database);
  const [latest] = rows;
  return `${latest?.token ?? "empty"}.${Math.max(0, latest?.lastDueAt?.getTime() ?? 0)}`;
}

/** Undefined for a cursor that this database did not give out, such as one from after its backup was taken. */
export async function findPosition(database: Database, cursor: string): Promise<FeedPosition | undefined> {
  const parts = cursorPartsSchema.safeParse(cursor.split(".")).data;
  if (!parts) return undefined;
  const [token, lastDueAt] = parts;
  const revision = await database
    .selectFrom("contentRevisions")
    .select("number")
    .where("token", "=", token)
    .executeTakeFirst();
  return revision && { revision: revision.number, lastDueAt: new Date(Number(lastDueAt)) };
}
