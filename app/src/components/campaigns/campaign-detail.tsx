import { textIn, type Campaign } from "@machiayumi/contract";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/display/text";
import { Receipt } from "@/components/entry/receipt";
import { Button, type ButtonProps } from "@/components/form/button";
import { Panel } from "@/components/layout/panel";
import { Screen } from "@/components/layout/screen";
import { StampCard } from "@/components/stamps/stamp-card";
import type { Standing } from "@/domain/campaigns/standing";
import { useCampaignRefresh, useStanding } from "@/hooks/campaigns/use-campaigns";
import { useLanguage } from "@/hooks/display/use-language";
import { CampaignPoster } from "./campaign-poster";
import { CampaignRules } from "./campaign-rules";
import { NextStep } from "./next-step";
import { PrizePanel } from "./prize-panel";
import { StepsGoal } from "./steps-goal";

function useMainAction(standing: Standing | undefined): ButtonProps | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (standing?.canEnter) {
    const onPress = () => navigation.navigate("CampaignEntry", { campaignId: standing.campaign.id });
    return { label: t("campaigns.enter"), icon: "gift-open", onPress };
  }
  if (standing?.phase === "running" && standing.stampsLeft > 0) {
    return { label: t("campaigns.checkIn"), icon: "qrcode-scan", onPress: () => navigation.navigate("QrScan") };
  }
  return null;
}

export function CampaignDetail({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation();
  const description = textIn(useLanguage(), campaign, "description");
  const refresh = useCampaignRefresh();
  const standing = useStanding(campaign);
  const action = useMainAction(standing);
  if (!standing) return <Screen title={t("campaigns.title")} />;

  return (
    <Screen title={t("campaigns.title")} refresh={refresh} footer={action && <Button {...action} />}>
      <Panel cover={<CampaignPoster standing={standing} />}>
        <NextStep standing={standing} />
        {standing.receipt ? <Receipt campaign={campaign} number={standing.receipt} /> : null}
      </Panel>
      {campaign.requiredSteps ? <StepsGoal steps={standing.steps} goal={campaign.requiredSteps} /> : null}
      {campaign.requiredCheckins.length > 0 && <StampCard standing={standing} />}
      <PrizePanel campaign={campaign} />
      {description ? (
        <Panel title={t("campaigns.about")}>
          <Text>{description}</Text>
        </Panel>
      ) : null}
      <CampaignRules campaign={campaign} />
    </Screen>
  );
}
