import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { RADIUS } from "@/constants/layout";
import { sketchOf } from "@/domain/map/sketch";
import { useColors } from "@/hooks/display/use-colors";
import type { Stretches } from "@/services/map";

const BOXES = {
  row: { width: 72, height: 72, margin: 11, stroke: 3 },
  panel: { width: 280, height: 170, margin: 20, stroke: 5 },
};

interface Props {
  stretches: Stretches;
  /** A small square for a list row, or the full width of a panel. */
  size: keyof typeof BOXES;
}

/** The shape of a path, from a ring at its start to a dot at its end. The text beside it speaks for it. */
export function PathDrawing({ stretches, size }: Props) {
  const colors = useColors();
  const box = BOXES[size];
  const sketch = sketchOf(stretches, box);
  const outline = sketch.map(({ x, y, isFirst }) => `${isFirst ? "M" : "L"}${x.toFixed(1)} ${y.toFixed(1)}`).join("");
  const start = sketch.at(0);
  const end = sketch.at(-1);

  return (
    <View aria-hidden testID="path-drawing" style={[styles[size], { backgroundColor: colors.primaryTint }]}>
      <Svg width="100%" height={box.height} viewBox={`0 0 ${box.width} ${box.height}`}>
        {start && end && (
          <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeWidth={box.stroke / 2}>
            <Path d={outline} stroke={colors.panel} strokeWidth={box.stroke * 2} />
            <Path d={outline} stroke={colors.primary} strokeWidth={box.stroke} />
            <Circle cx={end.x} cy={end.y} r={box.stroke * 1.6} fill={colors.accent} stroke={colors.panel} />
            <Circle cx={start.x} cy={start.y} r={box.stroke * 1.3} fill={colors.panel} stroke={colors.accent} />
          </G>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: BOXES.row.width, borderRadius: RADIUS },
  panel: { alignSelf: "stretch" },
});
