import type { RankingEntry } from "@machiayumi/contract";
import { StyleSheet, View } from "react-native";
import { StepFigure } from "@/components/display/figure";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { useColors } from "@/hooks/display/use-colors";
import { useSpokenEntry } from "@/hooks/ranking/use-spoken-entry";
import { medalFor } from "./medals";

export function RankingRow({ entry }: { entry: RankingEntry }) {
  const colors = useColors();
  const medal = medalFor(entry.rank);
  return (
    <Row accessible aria-label={useSpokenEntry(entry)} gap={10} style={styles.row}>
      <View style={[styles.rank, medal && { backgroundColor: colors[medal] }]}>
        <Text variant="figure" color={medal ? "onMedal" : "quiet"}>
          {entry.rank}
        </Text>
      </View>
      <Row spread style={styles.walker}>
        <Text variant={entry.isMe ? "strong" : "body"}>{entry.nickname}</Text>
        <StepFigure steps={entry.steps} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 9 },
  rank: { minWidth: 36, minHeight: 36, borderRadius: 18, alignItems: "center", justifyContent: "center" },
  walker: { flex: 1 },
});
