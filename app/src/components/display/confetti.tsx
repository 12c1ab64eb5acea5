import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { useColors } from "@/hooks/display/use-colors";

const PIECES = 28;

function Piece({
  index,
  color,
  progress,
}: {
  index: number;
  color: string | undefined;
  progress: SharedValue<number>;
}) {
  const angle = (index / PIECES) * 2 * Math.PI;
  const reach = 90 + (index % 4) * 30;
  const flight = useAnimatedStyle(() => {
    const done = progress.get();
    return {
      opacity: 1 - done ** 4,
      transform: [
        { translateX: Math.cos(angle) * reach * done },
        { translateY: Math.sin(angle) * reach * done + 40 * done ** 2 },
        { rotate: `${index * 40 + done * 360}deg` },
      ],
    };
  });
  return <Animated.View style={[styles.piece, { backgroundColor: color }, flight]} />;
}

/** One burst from the middle of its parent. With reduced motion it ends before it is seen. */
export function Confetti() {
  const { gold, heroAccent, onHero } = useColors();
  const colors = [gold, heroAccent, onHero];
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: 1600, easing: Easing.out(Easing.cubic) })), [progress]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.middle]}>
      {Array.from({ length: PIECES }, (_, index) => (
        <Piece key={index} index={index} color={colors[index % colors.length]} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: "center", justifyContent: "center", overflow: "hidden", pointerEvents: "none" },
  piece: { position: "absolute", width: 12, height: 7, borderRadius: 2 },
});
