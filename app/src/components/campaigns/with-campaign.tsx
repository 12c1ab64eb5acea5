import type { Campaign } from "@machiayumi/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/layout/screen";
import { StatusPanel } from "@/components/status/status-panel";
import { useContentItem } from "@/hooks/content/use-content";

interface Props {
  id: string;
  children: (campaign: Campaign) => ReactNode;
}

/** Shows a screen about one campaign, or says that the city has withdrawn it. */
export function WithCampaign({ id, children }: Props) {
  const { t } = useTranslation();
  const campaign = useContentItem("campaigns", id);
  if (campaign) return children(campaign);
  return (
    <Screen title={t("campaigns.title")}>
      {campaign === null && (
        <StatusPanel icon="gift-off-outline" title={t("campaigns.gone.title")} message={t("campaigns.gone.message")} />
      )}
    </Screen>
  );
}
