import { MAX_DAILY_STEPS, type DaySteps } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { Text } from "@/components/display/text";
import type { ColorName } from "@/constants/colors";
import { useColors } from "@/hooks/display/use-colors";
import { useDateFormats } from "@/hooks/display/use-language";
import { formatCount } from "@/utils/format";

const SHORTEST_BAR = 3;

interface Props {
  /** Oldest first, ending today. */
  days: DaySteps[];
  height: number;
  look: { bar: ColorName; today: ColorName; label: ColorName };
  showsWeekdays: boolean;
  showsCounts: boolean;
}

export function StepBars({ days, height, look, showsWeekdays, showsCounts }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const dates = useDateFormats();
  // An impossible day does not flatten the others.
  const tallest = Math.max(1000, ...days.map(({ steps }) => steps).filter((steps) => steps <= MAX_DAILY_STEPS));

  return (
    <View style={styles.chart}>
      {days.map(({ date, steps }, index) => {
        const isToday = index === days.length - 1;
        const barHeight = Math.max(SHORTEST_BAR, Math.min(1, steps / tallest) * height);
        const spoken = `${dates.day(date)}, ${t("steps.count", { count: steps })}`;
        return (
          <View key={date} accessible role="img" aria-label={spoken} style={styles.column}>
            {showsCounts && (
              <Text
                variant="figureSmall"
                color={look.label}
                allowFontScaling={false}
                centered
                style={[styles.count, styles.overhang]}
              >
                {formatCount(steps)}
              </Text>
            )}
            <Svg aria-hidden width="66%" height={barHeight} style={styles.bar}>
              <Rect
                width="100%"
                height={barHeight}
                rx={Math.min(3, barHeight / 2)}
                fill={colors[isToday ? look.today : look.bar]}
              />
            </Svg>
            {showsWeekdays && (
              <Text
                variant={isToday ? "label" : "caption"}
                color={look.label}
                maxFontSizeMultiplier={1.1}
                centered
                style={styles.overhang}
              >
                {showsCounts ? dates.weekday(date) : dates.weekday(date).charAt(0)}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", alignItems: "flex-end" },
  column: { flex: 1, gap: 3 },
  bar: { alignSelf: "center" },
  count: { fontSize: 11.5, lineHeight: 16, letterSpacing: -0.3 },
  // A label may be a little wider than its bar.
  overhang: { marginHorizontal: -8 },
});
