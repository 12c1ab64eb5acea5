import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import type { ColorName } from "@/constants/colors";
import { useColors } from "@/hooks/display/use-colors";

interface Props {
  /** From 0 to 1. The text beside the bar gives the figures, also to a screen reader. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ fraction, color = "accent" }: Props) {
  const colors = useColors();
  const percent = useSharedValue(0);
  useEffect(() => percent.set(withTiming(Math.min(1, fraction) * 100, { duration: 600 })), [percent, fraction]);
  const fill = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));

  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.line }]}>
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { alignSelf: "stretch", height: 10, borderRadius: 5, overflow: "hidden" } });
