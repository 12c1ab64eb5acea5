import {
  type CampaignProgress,
  cityDateOf,
  entryRefusal,
  type EntryRequest,
  readEntryFields,
} from "@machiayumi/contract";
import type { Database } from "../database/database.ts";
import { addEntry, findEntryFacts, type Participant } from "./queries.ts";
import { campaignProblem } from "./refusals.ts";

/** Enters the walker, once. A repeat gets the first receipt, whatever has happened to the campaign since. */
export async function enter(
  database: Database,
  participant: Participant,
  request: EntryRequest,
  now: number,
): Promise<CampaignProgress> {
  const { campaign, progress, periodSteps } = await findEntryFacts(database, participant);
  if (progress.entered) return progress;
  if (!campaign) throw campaignProblem("unknown_campaign");

  const refusal = entryRefusal(campaign, { steps: periodSteps, checkins: progress.checkins }, cityDateOf(now));
  if (refusal) throw campaignProblem(refusal);

  const { fields, errors } = readEntryFields(campaign.entryFormFields, request.fields);
  if (errors.length > 0) throw campaignProblem("invalid_fields", errors);

  return addEntry(database, participant, fields, now);
}
