import { WithCampaign } from "@/components/campaigns/with-campaign";
import { EntryFlow } from "@/components/entry/entry-flow";
import type { ScreenProps } from "@/constants/routes";

export function CampaignEntryScreen({ route }: ScreenProps<"CampaignEntry">) {
  return <WithCampaign id={route.params.campaignId}>{(campaign) => <EntryFlow campaign={campaign} />}</WithCampaign>;
}
