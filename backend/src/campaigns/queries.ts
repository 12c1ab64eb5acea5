import { type Campaign, type CampaignProgress, type Spot, startOfCityDay } from "@machiayumi/contract";
import { sql } from "kysely";
import { callFunction, type Database } from "../database/database.ts";
import { writeInOneStatement } from "../walkers/enrolment.ts";
import "./tables.ts";

/** One walker in one campaign. */
export interface Participant {
  walkerId: string;
  campaignId: string;
}

/** Each is null unless it is published. */
interface CheckinFacts {
  campaign: Campaign | null;
  spot: Spot | null;
}

interface EntryFacts extends Pick<CheckinFacts, "campaign"> {
  progress: CampaignProgress;
  periodSteps: number;
}

export function findCheckinFacts(database: Database, campaignId: string, spotId: string) {
  return callFunction(database, sql<CheckinFacts>`find_checkin_facts(${campaignId}, ${spotId})`);
}

export function findEntryFacts(database: Database, { walkerId, campaignId }: Participant) {
  return callFunction(database, sql<EntryFacts>`find_entry_facts(${walkerId}, ${campaignId})`);
}

/** Keeps an earlier check-in at the spot, unless the campaign has since been moved to start after it. */
export function addCheckin(database: Database, walkerId: string, campaign: Campaign, spotId: string, now: number) {
  const periodStart = new Date(startOfCityDay(campaign.startsAt));
  const call = sql<CampaignProgress | null>`
    add_checkin(${walkerId}, ${campaign.id}, ${spotId}, ${new Date(now)}, ${periodStart})
  `;
  return writeInOneStatement(database, walkerId, now, (connection) => callFunction(connection, call));
}

/** Keeps an earlier entry as it is. */
export function addEntry(database: Database, participant: Participant, fields: Record<string, string>, now: number) {
  const { walkerId, campaignId } = participant;
  const call = sql<CampaignProgress | null>`
    add_entry(${walkerId}, ${campaignId}, ${JSON.stringify(fields)}, ${new Date(now)})
  `;
  return writeInOneStatement(database, walkerId, now, (connection) => callFunction(connection, call));
}
