import { useTranslation } from "react-i18next";
import { CampaignSection } from "@/components/campaigns/campaign-section";
import { Screen } from "@/components/layout/screen";
import { NoContent } from "@/components/status/no-content";
import { useCampaignRefresh, useCampaigns } from "@/hooks/campaigns/use-campaigns";

export function CampaignsScreen() {
  const { t } = useTranslation();
  const campaigns = useCampaigns();
  const refresh = useCampaignRefresh();
  if (!campaigns) return <Screen />;

  return (
    <Screen refresh={refresh}>
      {campaigns.running.length === 0 && (
        <NoContent icon="gift-outline" title={t("campaigns.none.title")} message={t("campaigns.none.message")} />
      )}
      <CampaignSection name="running" campaigns={campaigns.running} />
      <CampaignSection name="upcoming" campaigns={campaigns.upcoming} />
      <CampaignSection name="ended" campaigns={campaigns.ended} />
    </Screen>
  );
}
