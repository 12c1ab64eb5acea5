import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Figure } from "@/components/display/figure";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Touchable } from "@/components/form/touchable";
import { Row } from "@/components/layout/row";
import { GUTTER } from "@/constants/layout";
import { useColors } from "@/hooks/display/use-colors";
import { useRecordingStatus } from "@/hooks/footprints/use-access";
import { useLatestPoint, useRecording } from "@/hooks/footprints/use-walks";
import { distanceParts, distanceText } from "@/utils/format";

function Strip({ walkId }: { walkId: string }) {
  const colors = useColors();
  const navigation = useNavigation();
  const { icon, label } = useRecordingStatus();
  const distanceM = useLatestPoint(walkId)?.distanceM ?? 0;
  return (
    <Touchable
      aria-label={`${label}, ${distanceText(distanceM)}`}
      onPress={() => navigation.navigate("Tabs", { screen: "Footprints" })}
      style={[styles.strip, { backgroundColor: colors.hero }]}
    >
      <Icon name={icon} size={22} color="heroAccent" />
      <Row spread style={styles.texts}>
        <Text variant="label" color="onHero" maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
        <Figure {...distanceParts(distanceM)} color="onHero" unitColor="onHeroQuiet" />
      </Row>
      <Icon name="chevron-right" color="onHeroQuiet" />
    </Touchable>
  );
}

/** Sits above the tab bar, so that a recording is not forgotten on the other tabs. */
export function RecordingStrip() {
  const recording = useRecording();
  return recording && <Strip walkId={recording.id} />;
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", alignItems: "center", gap: 6, paddingLeft: GUTTER, paddingRight: 4 },
  texts: { flex: 1 },
});
