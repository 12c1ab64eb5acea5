import { useTranslation } from "react-i18next";
import { CampaignSection } from "@/components/campaigns/campaign-section";
import { Screen } from "@/components/layout/screen";
import { StatusPanel } from "@/components/status/status-panel";
import { useCampaignRefresh, useCampaigns } from "@/hooks/campaigns/use-campaigns";
import { useHasContent } from "@/hooks/content/use-content";

export function CampaignsScreen() {
  const { t } = useTranslation();
  const campaigns = useCampaigns();
  const hasContent = useHasContent();
  const refresh = useCampaignRefresh();
  if (!campaigns) return <Screen />;

  return (
    <Screen refresh={refresh}>
      {!hasContent && (
        <StatusPanel
          icon="cloud-off-outline"
          title={t("campaigns.notFetched.title")}
          message={t("campaigns.notFetched.message")}
          action={{ label: t("common.retry"), kind: "secondary", busy: refresh.refreshing, onPress: refresh.onRefresh }}
        />
      )}
      {hasContent && campaigns.running.length === 0 && (
        <StatusPanel icon="gift-outline" title={t("campaigns.none.title")} message={t("campaigns.none.message")} />
      )}
      <CampaignSection name="running" campaigns={campaigns.running} />
      <CampaignSection name="upcoming" campaigns={campaigns.upcoming} />
      <CampaignSection name="ended" campaigns={campaigns.ended} />
    </Screen>
  );
}
