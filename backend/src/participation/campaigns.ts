import { type Campaign, campaignPhase, type CityDate, contentIdSchema, type Spot } from "@machiayumi/contract";
import type { AuditAction } from "@machiayumi/contract/admin/audit";
import type { Paged } from "@machiayumi/contract/admin/paging";
import { type CampaignStage, type CampaignSummary, erasureDate } from "@machiayumi/contract/admin/participation";
import { sql } from "kysely";
import { z } from "zod";
import { pageOf } from "../admin/paging.ts";
import { type Actor, recordAudit } from "../audit/record.ts";
import { findContent, findManyContent } from "../content/queries.ts";
import type { Database } from "../database/database.ts";
import { problem } from "../http/problem.ts";

export const campaignParams = z.object({ id: contentIdSchema });

const noSuchCampaign = () => problem("not_found", "There is no such campaign.");

/** Whatever its status, since a withdrawn campaign keeps its entries. */
export async function getCampaign(database: Database, id: string): Promise<Campaign> {
  const stored = await findContent(database, "campaigns", id);
  if (!stored) throw noSuchCampaign();
  return stored.item;
}

/** In the order of the stamp card. */
export async function listStampSpots(database: Database, { requiredCheckins }: Campaign): Promise<Spot[]> {
  const spots = (await findManyContent(database, "spots", requiredCheckins)).map(({ item }) => item);
  return spots.sort((a, b) => requiredCheckins.indexOf(a.id) - requiredCheckins.indexOf(b.id));
}

export function auditCampaign(database: Database, actor: Actor, action: AuditAction, campaign: Campaign, receipt = "") {
  const subject = `${campaign.title} ${receipt}`.trim();
  return recordAudit(database, actor, { action, subject, kind: "campaigns", itemId: campaign.id });
}

interface SummaryRow extends Omit<CampaignSummary, "stage"> {
  isDrawn: boolean;
}

function selectSummaries(database: Database) {
  return database
    .selectFrom("contentItems")
    .where("kind", "=", "campaigns")
    .select([
      sql<Campaign>`item`.as("campaign"),
      sql<boolean>`status = 'published'`.as("isPublished"),
      sql<number>`(select count(*) from entries where campaign_id = content_items.id)`.as("entryCount"),
      sql<boolean>`exists (select from draws where campaign_id = content_items.id)`.as("isDrawn"),
    ]);
}

function stageOf({ campaign, entryCount, isDrawn }: SummaryRow, today: CityDate): CampaignStage {
  if (isDrawn) return "drawn";
  const phase = campaignPhase(campaign, today);
  return phase === "closed" && entryCount > 0 && today < erasureDate(campaign) ? "awaitingDraw" : phase;
}

function toSummary(row: SummaryRow, today: CityDate): CampaignSummary {
  const { campaign, isPublished, entryCount } = row;
  return { campaign, isPublished, entryCount, stage: stageOf(row, today) };
}

/** Every campaign that has been published, the last to end first. */
export async function listSummaries(
  database: Database,
  page: number,
  today: CityDate,
): Promise<Paged<CampaignSummary>> {
  const query = selectSummaries(database)
    .where("status", "!=", "draft")
    .orderBy(sql`item ->> 'endsAt'`, "desc")
    .orderBy("id");
  const { rows, total } = await pageOf(query, page);
  return { rows: rows.map((row) => toSummary(row, today)), total };
}

export async function getSummary(database: Database, id: string, today: CityDate): Promise<CampaignSummary> {
  return toSummary(await selectSummaries(database).where("id", "=", id).executeTakeFirstOrThrow(noSuchCampaign), today);
}
