import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { Touchable } from "@/components/form/touchable";
import { placeArtwork, type Frame } from "@/domain/ar/placement";
import type { Pose } from "@/domain/ar/pose";
import { boxStyle, placementStyle } from "./artwork";

export interface Sight {
  pose: SharedValue<Pose | null>;
  anchor: Pose;
  frame: Frame;
}

interface Props extends Sight {
  label: string;
  onPress: () => void;
  children: ReactNode;
}

/** Holds its child still in the world while the phone turns. */
export function FloatingArtwork({ pose, anchor, frame, label, onPress, children }: Props) {
  const movement = useAnimatedStyle(() => {
    const current = pose.get();
    const placement = current && placeArtwork(current, anchor, frame);
    if (placement?.isShown) return { opacity: 1, ...placementStyle(placement) };
    // Out of the frame too, where it cannot be tapped.
    return { opacity: 0, transform: [{ translateX: 2 * frame.width }] };
  });

  return (
    <Animated.View testID="floating-artwork" style={[boxStyle(frame), movement]}>
      <Touchable aria-label={label} onPress={onPress} style={StyleSheet.absoluteFill}>
        {children}
      </Touchable>
    </Animated.View>
  );
}
