import type { ContentItems, ContentKind, ContentReply } from "@machiayumi/contract";
import { sql } from "kysely";
import type { Database } from "../database/database.ts";
import type { FeedPosition } from "./cursor.ts";

export function noChanges(cursor: string): ContentReply {
  return {
    spots: [],
    routes: [],
    arAssets: [],
    milestones: [],
    notices: [],
    campaigns: [],
    removed: [],
    cursor,
    full: false,
  };
}

function isVisibleAt(now: number) {
  return sql<boolean>`(status = 'published' and coalesce(visible_from <= ${new Date(now)}, true))`;
}

function addItem(reply: ContentReply, kind: ContentKind, item: ContentItems[ContentKind]): void {
  const items: ContentItems[ContentKind][] = reply[kind];
  items.push(item);
}

// Both readers take a cursor that was read earlier. An edit made in between is then sent twice, which does no harm.

export async function readEverything(database: Database, cursor: string, now: number): Promise<ContentReply> {
  const rows = await database
    .selectFrom("contentItems")
    .select(["kind", "item"])
    .where(isVisibleAt(now))
    .orderBy("kind")
    .orderBy("id")
    .execute();

  const reply = { ...noChanges(cursor), full: true };
  for (const { kind, item } of rows) addItem(reply, kind, item);
  return reply;
}

export async function readChanges(
  database: Database,
  since: FeedPosition,
  cursor: string,
  now: number,
): Promise<ContentReply> {
  const rows = await database
    .selectFrom("contentItems")
    .select(["kind", "id", "item", isVisibleAt(now).as("isVisible")])
    .where("status", "<>", "draft")
    .where((is) =>
      is.or([
        is("revision", ">", since.revision),
        is("visibleFrom", ">", since.lastDueAt).and("visibleFrom", "<=", new Date(now)),
        // A clock that was put back makes a notice scheduled again.
        is("visibleFrom", "<=", since.lastDueAt).and("visibleFrom", ">", new Date(now)),
      ]),
    )
    .execute();

  const reply = noChanges(cursor);
  for (const { kind, id, item, isVisible } of rows) {
    if (isVisible) addItem(reply, kind, item);
    else reply.removed.push({ kind, id });
  }
  return reply;
}
