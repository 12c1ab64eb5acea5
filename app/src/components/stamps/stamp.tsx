import { cityDateOf, dateParts } from "@machiayumi/contract";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import type { IconName } from "@/constants/icons";
import { useColors } from "@/hooks/display/use-colors";
import { designAt, impressionAt } from "./stamp-shapes";

const VIEW_BOX = "-50 -50 100 100";
const DATE_RULE = "M-29 11H29";
const SIDE_DOTS = "M-29 -7h0.1M29 -7h0.1";

interface StampProps {
  emblem: IconName;
  /** The spot's place on the card, from 0. */
  place: number;
  /** The check-in's time. */
  at: string;
  size: number;
}

/** An inked stamp on paper of the `ground` colour. Decoration only: the text beside it says the same. */
export function Stamp({ emblem, place, at, size }: StampProps) {
  const colors = useColors();
  const { ink, rim, innerRim } = designAt(place);
  const { tiltDeg, coarseSpecks, fineSpecks } = impressionAt(Date.parse(at));
  const { year, month, day } = dateParts(cityDateOf(Date.parse(at)));

  return (
    <View aria-hidden style={[styles.stamp, { width: size, height: size, transform: [{ rotate: `${tiltDeg}deg` }] }]}>
      <View style={[styles.part, { top: size * 0.16 }]}>
        <Icon name={emblem} size={size * 0.44} color={ink} />
      </View>
      <Text
        variant="figureSmall"
        color={ink}
        allowFontScaling={false}
        style={[styles.part, { top: size * 0.62, fontSize: size * 0.13, lineHeight: size * 0.17 }]}
      >
        {`${year % 100}.${month}.${day}`}
      </Text>
      <Svg viewBox={VIEW_BOX} width={size} height={size} style={styles.part}>
        <G fill="none" stroke={colors[ink]} strokeLinecap="round" strokeLinejoin="round">
          <Path d={rim} strokeWidth={3.6} />
          <Path d={innerRim + DATE_RULE} strokeWidth={1.3} />
          <Path d={SIDE_DOTS} strokeWidth={4} />
          <Path d={coarseSpecks} stroke={colors.ground} strokeWidth={3.4} opacity={0.28} />
          <Path d={fineSpecks} stroke={colors.ground} strokeWidth={1.1} opacity={0.8} />
        </G>
      </Svg>
    </View>
  );
}

/** The dashed space that waits for a stamp. */
export function StampSpace({ emblem, size }: Pick<StampProps, "emblem" | "size">) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.stamp, { width: size, height: size }]}>
      <Svg viewBox={VIEW_BOX} width={size} height={size} style={styles.part}>
        <Path d={designAt(0).rim} fill="none" stroke={colors.quiet} strokeWidth={1.6} strokeDasharray="5 4" />
      </Svg>
      <Icon name={emblem} size={size * 0.38} color="quiet" />
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { alignItems: "center", justifyContent: "center" },
  part: { position: "absolute" },
});
