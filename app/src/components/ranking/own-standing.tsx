import type { Ranking } from "@machiayumi/contract";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StepFigure } from "@/components/display/figure";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { useProfile } from "@/hooks/profile/use-profile";
import { useAcceptedSteps } from "@/hooks/steps/use-step-history";

// The row never scrolls away, so at its full size it would leave little room for the list.
const LARGEST_SCALE = 1.4;

function outlookOf(t: TFunction, { stepsToNextRank }: Ranking, uncounted: number): string {
  if (uncounted > 0) return t("ranking.uncounted", { steps: t("steps.count", { count: uncounted }) });
  if (stepsToNextRank) return t("ranking.toNextRank", { steps: t("steps.count", { count: stepsToNextRank }) });
  return t("ranking.leading");
}

/** The walker's own row, pinned under the list. */
export function OwnStanding({ ranking }: { ranking: Ranking }) {
  const { t } = useTranslation();
  const { rankingOptOut } = useProfile();
  const walked = useAcceptedSteps({ from: ranking.from, to: ranking.to }) ?? 0;
  const me = ranking.entries.find(({ isMe }) => isMe);

  if (rankingOptOut || !me) {
    const whyNoRank = walked > 0 ? "ranking.notListed" : "ranking.unranked";
    return (
      <Text color="onHero" centered>
        {t(rankingOptOut ? "ranking.optedOut" : whyNoRank)}
      </Text>
    );
  }

  const place = t("ranking.place", { rank: me.rank });
  const outlook = outlookOf(t, ranking, walked - me.steps);
  return (
    <View
      accessible
      aria-label={[t("ranking.you"), place, t("steps.count", { count: me.steps }), outlook].join(", ")}
      style={styles.box}
    >
      <Row spread>
        <Text variant="headline" color="onHero" maxFontSizeMultiplier={LARGEST_SCALE}>
          <Text variant="strong" color="onHero" maxFontSizeMultiplier={LARGEST_SCALE}>{`${t("ranking.you")}  `}</Text>
          {place}
        </Text>
        <StepFigure steps={me.steps} color="onHero" unitColor="onHeroQuiet" />
      </Row>
      <Text variant="label" color="heroAccent" maxFontSizeMultiplier={LARGEST_SCALE}>
        {outlook}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ box: { paddingHorizontal: 8 } });
