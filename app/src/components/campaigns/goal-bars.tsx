import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { ProgressBar } from "@/components/status/progress-bar";
import type { IconName } from "@/constants/icons";
import type { Standing } from "@/domain/campaigns/standing";
import { Tally } from "./tally";

function GoalBar({ icon, label, done, goal }: { icon: IconName; label: string; done: number; goal: number }) {
  if (goal === 0) return null;
  const isMet = done >= goal;
  return (
    <View style={styles.goal}>
      <Row spread>
        <Row gap={6}>
          <Icon name={isMet ? "check-circle" : icon} size={22} color={isMet ? "success" : "primary"} />
          <Text variant="strong">{label}</Text>
        </Row>
        <Tally done={done} goal={goal} />
      </Row>
      <ProgressBar fraction={done / goal} color={isMet ? "success" : "accent"} />
    </View>
  );
}

/** A bar for each condition that the campaign sets. */
export function GoalBars({ standing: { campaign, steps, stamps } }: { standing: Standing }) {
  const { t } = useTranslation();
  return (
    <>
      <GoalBar icon="shoe-print" label={t("campaigns.steps")} done={steps} goal={campaign.requiredSteps ?? 0} />
      <GoalBar icon="stamper" label={t("campaigns.stamps")} done={stamps} goal={campaign.requiredCheckins.length} />
    </>
  );
}

const styles = StyleSheet.create({ goal: { gap: 4 } });
