import { CampaignDetail } from "@/components/campaigns/campaign-detail";
import { WithCampaign } from "@/components/campaigns/with-campaign";
import type { ScreenProps } from "@/constants/routes";

export function CampaignDetailScreen({ route }: ScreenProps<"CampaignDetail">) {
  return (
    <WithCampaign id={route.params.campaignId}>{(campaign) => <CampaignDetail campaign={campaign} />}</WithCampaign>
  );
}
