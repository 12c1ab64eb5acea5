import type { ContentItems, ContentKind } from "@machiayumi/contract";
import { sql } from "kysely";
import type { Database } from "../database/database.ts";
import type { ContentStatus } from "./tables.ts";

export interface StoredContent<Kind extends ContentKind = ContentKind> {
  item: ContentItems[Kind];
  status: ContentStatus;
  version: number;
  updatedAt: Date;
}

/** Items of one kind, whatever their status. Narrow, order and run it as any other query. */
export function selectContent<Kind extends ContentKind>(database: Database, kind: Kind) {
  const storedKind: ContentKind = kind;
  return database
    .selectFrom("contentItems")
    .select(["item", "status", "version", "updatedAt"])
    .where("kind", "=", storedKind)
    .$castTo<StoredContent<Kind>>();
}

export function findContent<Kind extends ContentKind>(
  database: Database,
  kind: Kind,
  id: string,
): Promise<StoredContent<Kind> | undefined> {
  return selectContent(database, kind).where("id", "=", id).executeTakeFirst();
}

export function findManyContent<Kind extends ContentKind>(
  database: Database,
  kind: Kind,
  ids: string[],
): Promise<StoredContent<Kind>[]> {
  return selectContent(database, kind)
    .where("id", "=", sql<string>`any(${ids})`)
    .execute();
}

export async function findPublished<Kind extends ContentKind>(database: Database, kind: Kind, id: string) {
  const stored = await findContent(database, kind, id);
  return stored?.status === "published" ? stored.item : undefined;
}
