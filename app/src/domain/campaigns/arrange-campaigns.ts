import { campaignPhase, type Campaign, type CampaignProgress, type CityDate } from "@machiayumi/contract";
import { progressIn } from "./progress";

interface Walker {
  progress: CampaignProgress[];
  installedOn: CityDate;
}

/** The campaigns that concern the walker, in the order that they are shown. */
export function arrangeCampaigns(campaigns: Campaign[], { progress, installedOn }: Walker, today: CityDate) {
  // A half-filled stamp card comes first, and a campaign that is already entered comes last.
  function urgency({ id }: Campaign): number {
    const { checkins, entered } = progressIn(progress, id);
    if (entered) return -1;
    return checkins.length > 0 ? 1 : 0;
  }

  // Without stamps, everybody who has the app during the period takes part.
  function tookPart({ id, requiredCheckins, endsAt }: Campaign): boolean {
    const { checkins, entered } = progressIn(progress, id);
    return entered || checkins.length > 0 || (requiredCheckins.length === 0 && installedOn <= endsAt);
  }

  return {
    running: campaigns
      .filter((campaign) => campaignPhase(campaign, today) === "running")
      .sort((a, b) => urgency(b) - urgency(a) || a.endsAt.localeCompare(b.endsAt)),
    upcoming: campaigns
      .filter((campaign) => campaignPhase(campaign, today) === "upcoming")
      .sort((a, b) => a.startsAt.localeCompare(b.startsAt)),
    ended: campaigns
      .filter((campaign) => campaign.endsAt < today && tookPart(campaign))
      .sort((a, b) => b.endsAt.localeCompare(a.endsAt)),
  };
}
