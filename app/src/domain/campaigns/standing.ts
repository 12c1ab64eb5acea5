import {
  campaignConditions,
  campaignPhase,
  daysBetween,
  entryRefusal,
  type Campaign,
  type CampaignProgress,
  type CityDate,
} from "@machiayumi/contract";

/** Where the walker stands in a campaign today. `steps` are those within its period. */
export function standingIn(campaign: Campaign, progress: CampaignProgress, steps: number, today: CityDate) {
  const { checkins, entered, receipt } = progress;
  const { stepsLeft, stampsLeft } = campaignConditions(campaign, { steps, checkins });
  return {
    campaign,
    phase: campaignPhase(campaign, today),
    /** Not counting today, so 0 on the last day. */
    daysLeft: daysBetween(today, campaign.endsAt),
    steps,
    stepsLeft,
    checkins,
    stamps: campaign.requiredCheckins.length - stampsLeft,
    stampsLeft,
    canEnter: !entered && entryRefusal(campaign, { steps, checkins }, today) === null,
    entered,
    receipt,
  };
}

export type Standing = ReturnType<typeof standingIn>;
