import type { ContentItems, ContentKind } from "@machiayumi/contract";
import type { ContentRecord, ShownStatus } from "@machiayumi/contract/admin/content";
import { findContent, type StoredContent } from "../content/queries.ts";
import type { Database } from "../database/database.ts";
import { problem } from "../http/problem.ts";

export function isAhead(item: ContentItems[ContentKind], now: number): boolean {
  return "publishedAt" in item && Date.parse(item.publishedAt) > now;
}

async function titlesOf(database: Database, item: ContentItems[ContentKind]) {
  if ("title" in item) return { title: item.title, titleEn: item.titleEn };
  if ("name" in item) return { title: item.name, titleEn: item.nameEn };
  const spot = await findContent(database, "spots", item.spotId);
  return { title: spot?.item.name ?? item.spotId, titleEn: spot?.item.nameEn };
}

export async function toRecord(database: Database, stored: StoredContent, now: number): Promise<ContentRecord> {
  const { item, version, updatedAt } = stored;
  const status: ShownStatus = stored.status === "published" && isAhead(item, now) ? "scheduled" : stored.status;
  return { item, ...(await titlesOf(database, item)), status, version, updatedAt: updatedAt.toISOString() };
}

export async function getRecord(database: Database, kind: ContentKind, id: string, now: number) {
  const stored = await findContent(database, kind, id);
  if (!stored) throw problem("not_found", "There is no such item.");
  return toRecord(database, stored, now);
}
