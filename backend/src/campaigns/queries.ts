import { type Campaign, type CampaignProgress, type Spot, startOfCityDay } from "@machiayumi/contract";
import { type RawBuilder, sql } from "kysely";
import type { Database } from "../database/database.ts";
import { writeAsWalker } from "../walkers/enrolment.ts";
import "./tables.ts";

/** One walker in one campaign. */
export interface Participant {
  walkerId: string;
  campaignId: string;
}

async function onlyRow<Row>(database: Database, statement: RawBuilder<Row>): Promise<Row> {
  const [row] = (await statement.execute(database)).rows;
  if (!row) throw new Error("A function call gave no row.");
  return row;
}

/** Each is null unless it is published. */
export function findCheckinFacts(database: Database, campaignId: string, spotId: string) {
  return onlyRow<{ campaign: Campaign | null; spot: Spot | null }>(
    database,
    sql`select published_item('campaigns', ${campaignId}) as campaign, published_item('spots', ${spotId}) as spot`,
  );
}

export function findEntryFacts(database: Database, { walkerId, campaignId }: Participant) {
  return onlyRow<{ campaign: Campaign | null; progress: CampaignProgress; periodSteps: number }>(
    database,
    sql`select * from find_entry_facts(${walkerId}, ${campaignId})`,
  );
}

/** For every campaign in which the walker has a stamp or an entry. It never holds the entry's details. */
export async function listProgress(database: Database, walkerId: string): Promise<CampaignProgress[]> {
  const { rows } = await sql<{ progress: CampaignProgress }>`
    select campaign_progress(${walkerId}, campaign_id) as progress
    from (
      select campaign_id from checkins where walker_id = ${walkerId}
      union select campaign_id from entries where walker_id = ${walkerId}
    ) as joined
    order by campaign_id
  `.execute(database);
  return rows.map(({ progress }) => progress);
}

type ProgressWrite = RawBuilder<{ progress: CampaignProgress | null }>;

/** One statement does it for a known walker. Only a first write needs the transaction. */
async function writeProgress(database: Database, walkerId: string, now: number, statement: ProgressWrite) {
  const write = async (connection: Database) => (await onlyRow(connection, statement)).progress;
  const progress = (await write(database)) ?? (await writeAsWalker(database, walkerId, now, write));
  if (!progress) throw new Error("The walker is missing inside their own write.");
  return progress;
}

/** Keeps an earlier check-in at the spot, unless the campaign has since been moved to start after it. */
export function addCheckin(database: Database, walkerId: string, campaign: Campaign, spotId: string, now: number) {
  const periodStart = new Date(startOfCityDay(campaign.startsAt));
  const statement: ProgressWrite = sql`
    select add_checkin(${walkerId}, ${campaign.id}, ${spotId}, ${new Date(now)}, ${periodStart}) as progress
  `;
  return writeProgress(database, walkerId, now, statement);
}

/** Keeps an earlier entry as it is. */
export function addEntry(database: Database, participant: Participant, fields: Record<string, string>, now: number) {
  const { walkerId, campaignId } = participant;
  const statement: ProgressWrite = sql`
    select add_entry(${walkerId}, ${campaignId}, ${JSON.stringify(fields)}, ${new Date(now)}) as progress
  `;
  return writeProgress(database, walkerId, now, statement);
}
