import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Figure } from "@/components/display/figure";
import { Icon } from "@/components/display/icon";
import { Ornament } from "@/components/display/ornament";
import { Text } from "@/components/display/text";
import { Touchable } from "@/components/form/touchable";
import { Row } from "@/components/layout/row";
import { PathDrawing } from "@/components/map/path-drawing";
import { GUTTER } from "@/constants/layout";
import { minutesOf } from "@/domain/footprints/walk-figures";
import { useDurationText, useWalkTimes } from "@/hooks/footprints/use-walk-texts";
import { useOutline } from "@/hooks/footprints/use-walks";
import type { Walk } from "@/storage/walks";
import { distanceParts, distanceText } from "@/utils/format";

export function WalkRow({ walk }: { walk: Walk }) {
  const navigation = useNavigation();
  const outline = useOutline(walk.id);
  const { day, span } = useWalkTimes(walk);
  const duration = useDurationText(minutesOf(walk));
  return (
    <Touchable
      aria-label={[day, distanceText(walk.distanceM), duration, span].join(", ")}
      onPress={() => navigation.navigate("WalkDetail", { walkId: walk.id })}
    >
      <Row gap={GUTTER} style={styles.row}>
        <Ornament>
          <PathDrawing stretches={outline ?? []} size="row" />
        </Ornament>
        <View style={styles.texts}>
          <Text variant="strong">{day}</Text>
          <Row gap={10} style={styles.figures}>
            <Figure {...distanceParts(walk.distanceM)} color="primary" />
            <Text>{duration}</Text>
          </Row>
          <Text variant="caption" color="quiet">
            {span}
          </Text>
        </View>
        <Icon name="chevron-right" color="quiet" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: GUTTER },
  texts: { flex: 1 },
  figures: { flexWrap: "wrap", alignItems: "baseline" },
});
