import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/display/text";
import { Screen } from "@/components/layout/screen";
import { useColors } from "@/hooks/display/use-colors";

const STAGES = ["details", "review", "done"] as const;

/** One page of the entry, under a line that shows how far along it is. */
export function EntryStage({ stage, children }: { stage: (typeof STAGES)[number]; children: ReactNode }) {
  const { t } = useTranslation();
  const colors = useColors();
  const reached = STAGES.indexOf(stage);
  const spoken = t("entry.stageOf", { number: reached + 1, total: STAGES.length, name: t(`entry.stages.${stage}`) });

  return (
    <Screen title={t("entry.title")}>
      <View accessible aria-label={spoken} style={styles.stages}>
        {STAGES.map((name, index) => (
          <View key={name} style={styles.stage}>
            <View style={[styles.bar, { backgroundColor: index <= reached ? colors.primary : colors.line }]} />
            <Text variant={name === stage ? "label" : "caption"} color={name === stage ? "primary" : "quiet"} centered>
              {t(`entry.stages.${name}`)}
            </Text>
          </View>
        ))}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stages: { flexDirection: "row", gap: 6 },
  stage: { flex: 1, gap: 4 },
  bar: { height: 5, borderRadius: 3 },
});
