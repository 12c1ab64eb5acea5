import type { Campaign } from "@machiayumi/contract";
import type { Paged } from "@machiayumi/contract/admin/paging";
import type { EntryQuery, EntryStanding, ReviewedEntry } from "@machiayumi/contract/admin/participation";
import { sql } from "kysely";
import { pageOf } from "../admin/paging.ts";
import type { Actor } from "../audit/record.ts";
import { type Database, inTransaction } from "../database/database.ts";
import { problem } from "../http/problem.ts";
import { EXCLUDED_WALKER_IDS } from "../review/excluded.ts";
import { auditCampaign } from "./campaigns.ts";
import { matchingEntries } from "./matches.ts";
import "./tables.ts";

const standing = sql<EntryStanding>`case
  when entries.walker_id in ${EXCLUDED_WALKER_IDS} then 'excluded'
  when entries.id in (select entry_id from set_aside_entries) then 'setAside'
  else 'eligible'
end`;

const entriesOf = (database: Database, campaignId: string) =>
  database.selectFrom("entries").where("entries.campaignId", "=", campaignId);

/** The entries that can win. */
export function selectCandidates(database: Database, campaignId: string) {
  return entriesOf(database, campaignId).where(standing, "=", "eligible");
}

export function selectEntries(database: Database, campaignId: string) {
  const isoTime = sql<string>`to_char(entered_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS"Z"')`;
  return entriesOf(database, campaignId).select([
    "id",
    "receipt",
    "fields",
    isoTime.as("enteredAt"),
    standing.as("standing"),
  ]);
}

function selectReviewed(database: Database, campaignId: string, show: EntryQuery["show"]) {
  let query = selectEntries(database, campaignId)
    .leftJoin(matchingEntries(campaignId), "matching.entryId", "entries.id")
    .select(sql<ReviewedEntry["matches"]>`coalesce(matches, '[]')`.as("matches"));
  if (show === "matching") query = query.where("matching.entryId", "is not", null).orderBy("lowestReceipt");
  return query.orderBy("entries.enteredAt").orderBy("entries.id");
}

/** Oldest first. */
export function listAllEntries(database: Database, campaignId: string): Promise<ReviewedEntry[]> {
  return selectReviewed(database, campaignId, "all").execute();
}

export function listEntries(
  database: Database,
  campaignId: string,
  { page, search, show }: EntryQuery,
): Promise<Paged<ReviewedEntry>> {
  const query = selectReviewed(database, campaignId, show);
  if (!search) return pageOf(query, page);

  // A search with no digit in it is looked for as it is, and so finds nothing.
  const digits = search.replace(/\D/g, "") || search;
  return pageOf(query.where(sql<boolean>`strpos(replace(receipt, '-', ''), ${digits}) > 0`), page);
}

/** Leaves an entry out of the draw, or puts it back. A repeat changes nothing and is not recorded. */
export function setEntryAside(database: Database, actor: Actor, campaign: Campaign, entryId: string, isAside: boolean) {
  return inTransaction(database, async (transaction) => {
    const { receipt } = await entriesOf(transaction, campaign.id)
      .select("receipt")
      .where("id", "=", entryId)
      .forKeyShare()
      .executeTakeFirstOrThrow(() => problem("not_found", "The campaign has no such entry."));

    const change = isAside
      ? transaction
          .insertInto("setAsideEntries")
          .values({ entryId })
          .onConflict((conflict) => conflict.doNothing())
          .returning("entryId")
      : transaction.deleteFrom("setAsideEntries").where("entryId", "=", entryId).returning("entryId");
    if (await change.executeTakeFirst()) {
      await auditCampaign(transaction, actor, isAside ? "entry_set_aside" : "entry_restored", campaign, receipt);
    }
  });
}
