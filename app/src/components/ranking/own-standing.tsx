import type { Ranking } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StepFigure } from "@/components/display/figure";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { useProfile } from "@/hooks/profile/use-profile";
import { useAcceptedSteps } from "@/hooks/steps/use-step-history";

/** The walker's own row, pinned under the list. */
export function OwnStanding({ ranking }: { ranking: Ranking }) {
  const { t } = useTranslation();
  const { rankingOptOut } = useProfile();
  const hasWalked = Boolean(useAcceptedSteps({ from: ranking.from, to: ranking.to }));
  const me = ranking.entries.find(({ isMe }) => isMe);

  if (rankingOptOut || !me) {
    const whyNoRank = hasWalked ? "ranking.notListed" : "ranking.unranked";
    return (
      <Text color="onHero" centered>
        {t(rankingOptOut ? "ranking.optedOut" : whyNoRank)}
      </Text>
    );
  }

  const place = t("ranking.place", { rank: me.rank });
  const outlook = ranking.stepsToNextRank
    ? t("ranking.toNextRank", { steps: t("steps.count", { count: ranking.stepsToNextRank }) })
    : t("ranking.leading");
  return (
    <View
      accessible
      aria-label={[t("ranking.you"), place, t("steps.count", { count: me.steps }), outlook].join(", ")}
      style={styles.box}
    >
      <Row spread>
        <Text variant="headline" color="onHero">
          <Text variant="strong" color="onHero">{`${t("ranking.you")}  `}</Text>
          {place}
        </Text>
        <StepFigure steps={me.steps} color="onHero" unitColor="onHeroQuiet" />
      </Row>
      <Text variant="label" color="heroAccent">
        {outlook}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ box: { paddingHorizontal: 8 } });
