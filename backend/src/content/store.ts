import { type ContentItems, type ContentKind, contentSchemas } from "@machiayumi/contract";
import { imageOf } from "@machiayumi/contract/admin/content";
import { sql } from "kysely";
import { type Database, withLock } from "../database/database.ts";
import { adminProblem } from "../http/problem.ts";
import { markImagesUsed } from "../images/usage.ts";
import { findContent, selectContent, type StoredContent } from "./queries.ts";
import type { ContentStatus } from "./tables.ts";

export interface ContentWrite<Kind extends ContentKind> {
  /** A spot's `updatedAt` is replaced by the time of the write. */
  item: ContentItems[Kind];
  /** "draft" withdraws an item that has been published before. */
  status: ContentStatus;
}

/**
 * Writers take turns, so revisions commit in order and a phone's cursor never skips one that is still being written.
 * Wrap checks of other items together with the write, and they still hold when it commits.
 */
export function withContentLock<Result>(database: Database, work: (transaction: Database) => Promise<Result>) {
  return withLock(database, "content", work);
}

function toRow<Kind extends ContentKind>(kind: Kind, write: ContentWrite<Kind>, updatedAt: string) {
  // Parsing keeps an unreadable item from every phone, and drops `updatedAt` from the kinds that have none.
  const item: ContentItems[ContentKind] = contentSchemas[kind].parse({ ...write.item, updatedAt });
  return { item, status: write.status, visible_from: "publishedAt" in item ? item.publishedAt : null };
}

/** Creates or replaces any number of items with distinct ids, all or none. An unchanged item is left alone. */
export async function saveManyContent<Kind extends ContentKind>(
  database: Database,
  kind: Kind,
  writes: readonly ContentWrite<Kind>[],
  now: number,
): Promise<void> {
  const updatedAt = new Date(now).toISOString();
  const rows = JSON.stringify(writes.map((write) => toRow(kind, write, updatedAt)));
  const newStatus = sql`
    case when excluded.status = 'draft' and stored.status <> 'draft' then 'withdrawn' else excluded.status end
  `;
  const upsert = sql`
    with revision as (insert into content_revisions default values returning number)
    insert into content_items as stored (kind, id, item, status, visible_from, revision, updated_at)
    select ${kind}, item ->> 'id', item, status, visible_from, revision.number, ${updatedAt}
    from revision, jsonb_to_recordset(${rows}) as given (item jsonb, status text, visible_from timestamptz)
    on conflict (kind, id) do update
      set item = excluded.item, status = ${newStatus}, visible_from = excluded.visible_from,
          version = stored.version + 1, revision = excluded.revision, updated_at = excluded.updated_at
      where stored.item - 'updatedAt' <> excluded.item - 'updatedAt' or stored.status <> ${newStatus}
  `;
  const imagePaths = writes.flatMap(({ item }) => imageOf(item) ?? []);
  await withContentLock(database, async (transaction) => {
    await upsert.execute(transaction);
    await markImagesUsed(transaction, imagePaths);
  });
}

/** `expectedVersion` is the version that the editor saw, or 0 for a new item. Leave it out to overwrite. */
export function saveContent<Kind extends ContentKind>(
  database: Database,
  kind: Kind,
  { expectedVersion, ...write }: ContentWrite<Kind> & { expectedVersion?: number },
  now: number,
): Promise<StoredContent<Kind>> {
  const { id } = write.item;
  return withContentLock(database, async (transaction) => {
    const version = (await findContent(transaction, kind, id))?.version ?? 0;
    if (expectedVersion !== undefined && expectedVersion !== version) {
      throw adminProblem("edit_conflict", "Someone else has changed this item since it was opened.");
    }
    await saveManyContent(transaction, kind, [write], now);
    return selectContent(transaction, kind).where("id", "=", id).executeTakeFirstOrThrow();
  });
}

/** False when there is no such draft. */
export async function deleteDraft(database: Database, kind: ContentKind, id: string): Promise<boolean> {
  const { numDeletedRows } = await withContentLock(database, (transaction) =>
    transaction
      .deleteFrom("contentItems")
      .where((is) => is.and({ kind, id, status: "draft" }))
      .executeTakeFirstOrThrow(),
  );
  return numDeletedRows > 0;
}
