import type { ContentItems, ContentKind } from "@machiayumi/contract";
import type { Sql } from "@/services/database";
import { storedValue } from "./stored-values";

/** Null until the first reply has been stored. */
export const contentCursor = storedValue<{ cursor: string; appVersion: string } | null>("contentCursor", null);

export async function listContent<Kind extends ContentKind>(sql: Sql, kind: Kind): Promise<ContentItems[Kind][]> {
  // One JSON text crosses from SQLite far faster than thousands of rows.
  const [row] = await sql.read<{ items: string | null }>(
    "SELECT group_concat(item) AS items FROM (SELECT item FROM content WHERE kind = ? ORDER BY id)",
    [kind],
  );
  return JSON.parse(`[${row?.items ?? ""}]`) as ContentItems[Kind][];
}

export async function findContent<Kind extends ContentKind>(sql: Sql, kind: Kind, id: string) {
  const [row] = await sql.read<{ item: string }>("SELECT item FROM content WHERE kind = ? AND id = ?", [kind, id]);
  return row ? (JSON.parse(row.item) as ContentItems[Kind]) : null;
}

export async function saveContent<Kind extends ContentKind>(sql: Sql, kind: Kind, items: ContentItems[Kind][]) {
  await sql.write(
    "content",
    "REPLACE INTO content (kind, id, item) SELECT ?, value ->> 'id', value FROM json_each(?)",
    [kind, JSON.stringify(items)],
  );
}

export async function removeContent(sql: Sql, removed: { kind: string; id: string }[]): Promise<void> {
  await sql.write(
    "content",
    "DELETE FROM content WHERE (kind, id) IN (SELECT value ->> 'kind', value ->> 'id' FROM json_each(?))",
    [JSON.stringify(removed)],
  );
}

export async function clearContent(sql: Sql): Promise<void> {
  await sql.write("content", "DELETE FROM content");
}
