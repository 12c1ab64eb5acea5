import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { IconDisc } from "@/components/display/icon-disc";
import { pointTo } from "@/domain/ar/placement";
import type { Sight } from "./floating-artwork";

const SIZE = 72;

/** Circles the middle of the screen, pointing at the artwork for as long as that is out of view. */
export function PointerArrow({ pose, anchor, frame }: Sight) {
  const orbit = Math.min(frame.width, frame.height) / 2 - SIZE * 0.75;
  const movement = useAnimatedStyle(() => {
    const current = pose.get();
    const way = current && pointTo(current, anchor, frame);
    const rotate = `${(way?.arrowDeg ?? 0).toFixed(1)}deg`;
    return { opacity: way ? 1 : 0, transform: [{ rotate }, { translateY: -orbit }] };
  });

  return (
    <Animated.View
      testID="pointer-arrow"
      style={[styles.arrow, { left: (frame.width - SIZE) / 2, top: (frame.height - SIZE) / 2 }, movement]}
    >
      <IconDisc name="arrow-up-thick" size={SIZE} color="hero" ground="onHero" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  arrow: {
    position: "absolute",
    pointerEvents: "none",
    borderRadius: SIZE / 2,
    boxShadow: "0 2px 10px rgba(0, 0, 0, 0.45)",
  },
});
