import { campaignPeriod, cityDateOf, type Campaign, type CampaignProgress } from "@machiayumi/contract";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { arrangeCampaigns } from "@/domain/campaigns/arrange-campaigns";
import { progressIn } from "@/domain/campaigns/progress";
import { refreshCampaigns } from "@/domain/campaigns/refresh";
import { standingIn, type Standing } from "@/domain/campaigns/standing";
import { checkServerRecord } from "@/domain/sync/server-record";
import { useContent } from "@/hooks/content/use-content";
import { useSignal } from "@/hooks/phone/use-signal";
import { useToday } from "@/hooks/phone/use-today";
import { useSession } from "@/hooks/session/use-session";
import { useStored } from "@/hooks/session/use-stored";
import { useRefresh } from "@/hooks/session/use-sync";
import { useAcceptedSteps } from "@/hooks/steps/use-step-history";
import { listProgress } from "@/storage/campaigns";
import { logFailure } from "@/utils/errors";

function useAllProgress() {
  return useStored("campaign_progress", [], listProgress);
}

export function useCampaigns() {
  const installedOn = cityDateOf(useSession().installedAt);
  const today = useToday();
  const campaigns = useContent("campaigns");
  const progress = useAllProgress();
  return campaigns && progress && arrangeCampaigns(campaigns, { progress, installedOn }, today);
}

export function useCampaignProgress(campaignId: string): CampaignProgress | undefined {
  const all = useAllProgress();
  return all && progressIn(all, campaignId);
}

export function useStanding(campaign: Campaign): Standing | undefined {
  const today = useToday();
  const progress = useCampaignProgress(campaign.id);
  const steps = useAcceptedSteps(campaignPeriod(campaign));
  if (!progress || steps === undefined) return undefined;
  return standingIn(campaign, progress, steps, today);
}

/** Checks the cached progress with the server whenever this screen comes into view. Gives its pull to refresh. */
export function useCampaignRefresh() {
  const session = useSession();
  const isFocused = useIsFocused();
  const isOnline = useSignal(session.online);

  useEffect(() => {
    if (isFocused && isOnline) checkServerRecord(session).catch(logFailure);
  }, [session, isFocused, isOnline]);

  return useRefresh(refreshCampaigns);
}
