import type { ContentItems, ContentKind } from "@machiayumi/contract";
import type { ContentFilters, ContentQuery, ContentRecord } from "@machiayumi/contract/admin/content";
import type { Paged } from "@machiayumi/contract/admin/paging";
import { type Expression, sql } from "kysely";
import { holdsEveryWord, pageOf } from "../admin/paging.ts";
import { selectContent } from "../content/queries.ts";
import type { Database } from "../database/database.ts";
import { toRecord } from "./records.ts";

const OUTLINE_POINTS = 60;

const latestFirst = sql`updated_at desc`;
const ORDER: Record<ContentKind, Expression<unknown>> = {
  spots: latestFirst,
  routes: latestFirst,
  arAssets: latestFirst,
  milestones: sql`item -> 'thresholdSteps'`,
  notices: sql`status = 'draft' desc, visible_from desc`,
  campaigns: sql`item ->> 'startsAt' desc`,
};

function matches(kind: ContentKind, search: string) {
  const found = holdsEveryWord(sql`search_text`, search);
  if (kind !== "arAssets") return found;
  return sql<boolean>`(${found} or item ->> 'spotId' in (select id from content_items where kind = 'spots' and ${found}))`;
}

function shownStatus(now: number) {
  return sql`case when status = 'published' and visible_from > ${new Date(now)} then 'scheduled' else status end`;
}

function outlined(item: ContentItems[ContentKind]): ContentItems[ContentKind] {
  if (!("polyline" in item)) return item;
  const last = item.polyline.length - 1;
  const stride = Math.ceil(last / OUTLINE_POINTS);
  return { ...item, polyline: item.polyline.filter((_, index) => index % stride === 0 || index === last) };
}

export function selectMatching(database: Database, kind: ContentKind, filters: ContentFilters, now: number) {
  const { search, status, category, list } = filters;
  let query = selectContent(database, kind);
  if (search) query = query.where(matches(kind, search));
  if (status) query = query.where(shownStatus(now), "=", status);
  if (category) query = query.where(sql`item ->> 'category'`, "=", category);
  if (list) {
    const listedIds = database.selectFrom("importListings").select("spotId").where("listId", "=", list);
    query = query.where("id", "in", listedIds);
  }
  return query;
}

export async function listRecords(
  database: Database,
  kind: ContentKind,
  { page, ...filters }: ContentQuery,
  now: number,
): Promise<Paged<ContentRecord>> {
  const query = selectMatching(database, kind, filters, now).orderBy(ORDER[kind]).orderBy("id");
  const { rows, total } = await pageOf(query, page);
  const records = rows.map((stored) => toRecord(database, { ...stored, item: outlined(stored.item) }, now));
  return { rows: await Promise.all(records), total };
}
