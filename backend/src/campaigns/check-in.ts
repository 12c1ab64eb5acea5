import {
  type CampaignProgress,
  checkinDateRefusal,
  checkinPlaceRefusal,
  type CheckinRequest,
  cityDateOf,
  stampOf,
} from "@machiayumi/contract";
import type { Database } from "../database/database.ts";
import { addCheckin, findCheckinFacts, findEntryFacts, type Participant } from "./queries.ts";
import { campaignProblem } from "./refusals.ts";

/** Gives the spot's stamp, once. The position is checked here and goes no further. */
export async function checkIn(
  database: Database,
  participant: Participant,
  { spotId, ...position }: CheckinRequest,
  now: number,
): Promise<CampaignProgress> {
  const { campaign, spot } = await findCheckinFacts(database, participant.campaignId, spotId);
  if (!campaign) throw campaignProblem("unknown_campaign");

  const refusal = checkinDateRefusal(campaign, cityDateOf(now)) ?? checkinPlaceRefusal(campaign, spot, position);
  if (refusal === "campaign_ended") {
    // This may be the retry of a check-in whose reply was lost just before the end.
    const { progress } = await findEntryFacts(database, participant);
    if (stampOf(campaign, progress.checkins, spotId)) return progress;
  }
  if (refusal) throw campaignProblem(refusal);

  return addCheckin(database, participant.walkerId, campaign, spotId, now);
}
