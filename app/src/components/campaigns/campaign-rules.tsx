import { campaignPeriod, city, entryDeadline, textIn, type Campaign } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { IconLine } from "@/components/display/icon-line";
import { LabelledValue } from "@/components/display/labelled";
import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";
import { useDateFormats, useLanguage } from "@/hooks/display/use-language";

export function CampaignRules({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { range, fullDay } = useDateFormats();
  return (
    <Panel title={t("campaigns.rules.title")}>
      <LabelledValue label={t("campaigns.rules.period")} value={range(campaignPeriod(campaign))} />
      <LabelledValue label={t("campaigns.rules.deadline")} value={fullDay(entryDeadline(campaign))} />
      <LabelledValue label={t("campaigns.rules.organiser")} value={textIn(language, city, "name")} />
      <Divider />
      <IconLine icon="calendar-check-outline">{t("campaigns.rules.counting")}</IconLine>
      <IconLine icon="account-outline">{t("campaigns.rules.once")}</IconLine>
      <IconLine icon="ticket-confirmation-outline">{t("campaigns.rules.draw")}</IconLine>
      <Text variant="caption" color="quiet">
        {t("campaigns.rules.notSponsors")}
      </Text>
    </Panel>
  );
}
