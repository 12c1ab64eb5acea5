import { useEffect, type ReactNode } from "react";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withSequence, withTiming } from "react-native-reanimated";
import { useSession } from "@/hooks/session/use-session";

const FALL_MS = 450;
const REBOUND_MS = 180;
const START_SCALE = 2.4;
const SQUASHED_SCALE = 0.92;

/** Brings a stamp down on the paper, with a knock as it lands. With reduced motion the stamp is simply there. */
export function StampPress({ children }: { children: ReactNode }) {
  const { clock, haptics } = useSession();
  const scale = useSharedValue(START_SCALE);

  useEffect(() => {
    const fall = withTiming(SQUASHED_SCALE, { duration: FALL_MS, easing: Easing.in(Easing.cubic) });
    scale.set(withSequence(fall, withTiming(1, { duration: REBOUND_MS })));
    return clock.after(FALL_MS, haptics.knock);
  }, [scale, clock, haptics]);

  const motion = useAnimatedStyle(() => ({
    opacity: Math.min(1, (START_SCALE - scale.get()) / (START_SCALE - 1)),
    transform: [{ scale: scale.get() }],
  }));
  return <Animated.View style={motion}>{children}</Animated.View>;
}
