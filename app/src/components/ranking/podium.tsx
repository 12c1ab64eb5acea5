import type { RankingEntry } from "@machiayumi/contract";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { PANEL_INSET, RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/display/use-colors";
import { useSpokenEntry } from "@/hooks/ranking/use-spoken-entry";
import { formatCount } from "@/utils/format";
import { medalFor } from "./medals";

function Place({ entry }: { entry: RankingEntry }) {
  const colors = useColors();
  const block = { backgroundColor: colors[medalFor(entry.rank) ?? "sunken"], minHeight: 98 - entry.rank * 20 };
  return (
    <View accessible aria-label={useSpokenEntry(entry)} style={styles.place}>
      {entry.rank === 1 && <Icon name="crown" size={30} color="gold" />}
      <Text variant="strong" color={entry.isMe ? "accent" : "text"} centered style={styles.nickname}>
        {entry.nickname}
      </Text>
      <Text variant="figureSmall">{formatCount(entry.steps)}</Text>
      <View style={[styles.block, block]}>
        <Text variant="figure" color="onMedal">
          {entry.rank}
        </Text>
      </View>
    </View>
  );
}

/** One to three leaders, best first. */
export function Podium({ leaders }: { leaders: RankingEntry[] }) {
  const [first, second, third] = leaders;
  const winnerInTheMiddle = [second, first, third].filter((entry) => entry !== undefined);
  return (
    <View style={styles.podium}>
      {winnerInTheMiddle.map((entry, position) => (
        <Place key={position} entry={entry} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "center",
    gap: 8,
    marginBottom: -PANEL_INSET,
  },
  place: { flex: 1, maxWidth: "42%", alignItems: "center", gap: 2 },
  nickname: { alignSelf: "stretch" },
  block: {
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    marginTop: 4,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
});
