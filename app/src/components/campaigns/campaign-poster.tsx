import { campaignPeriod, textIn } from "@machiayumi/contract";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Text } from "@/components/display/text";
import { PANEL_INSET } from "@/constants/layout";
import type { Standing } from "@/domain/campaigns/standing";
import { useColors } from "@/hooks/display/use-colors";
import { useDateFormats, useLanguage } from "@/hooks/display/use-language";
import { CampaignPicture } from "./campaign-picture";

function useBadgeText({ campaign, phase, daysLeft }: Standing): string {
  const { t } = useTranslation();
  const { monthDay } = useDateFormats();
  if (phase === "upcoming") return t("campaigns.badge.upcoming", { date: monthDay(campaign.startsAt) });
  if (phase !== "running") return t("campaigns.badge.ended");
  return daysLeft === 0 ? t("campaigns.badge.lastDay") : t("campaigns.badge.daysLeft", { count: daysLeft });
}

interface Props {
  standing: Standing;
  style?: StyleProp<ViewStyle>;
  /** Takes the period's place under the title. */
  children?: ReactNode;
}

/** The campaign's picture under its name. The shade grows with the text, so white stays readable on any picture. */
export function CampaignPoster({ standing, style, children }: Props) {
  const colors = useColors();
  const language = useLanguage();
  const { range } = useDateFormats();
  const badgeText = useBadgeText(standing);
  const { campaign, phase } = standing;
  const isRunning = phase === "running";

  return (
    <View style={[styles.poster, style]}>
      <CampaignPicture campaign={campaign} style={StyleSheet.absoluteFill} />
      <LinearGradient colors={["transparent", colors.scrim]} style={styles.fade}>
        <View style={[styles.badge, { backgroundColor: isRunning ? colors.accent : colors.panel }]}>
          <Text variant="label" color={isRunning ? "onAccent" : "text"}>
            {badgeText}
          </Text>
        </View>
      </LinearGradient>
      <View style={[styles.texts, { backgroundColor: colors.scrim }]}>
        <Text role="heading" variant="title" color="onHero">
          {textIn(language, campaign, "title")}
        </Text>
        {children ?? <Text color="onHero">{range(campaignPeriod(campaign))}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { paddingTop: 76, overflow: "hidden" },
  fade: { alignItems: "flex-start", paddingTop: 40, paddingBottom: 4, paddingHorizontal: PANEL_INSET },
  badge: { paddingHorizontal: 8, paddingVertical: 2, borderRadius: 4 },
  texts: { paddingHorizontal: PANEL_INSET, paddingBottom: 10 },
});
