import { useEffect, useState } from "react";
import { useFrameCallback, useSharedValue } from "react-native-reanimated";
import { followPose } from "@/domain/ar/follow-pose";
import { easeTowards, type Pose } from "@/domain/ar/pose";
import { useSignal } from "@/hooks/phone/use-signal";
import { useSession } from "@/hooks/session/use-session";
import { createSignal } from "@/utils/signal";

/** The phone's smoothed pose, null until the first reading. It lives on the UI thread: no reading renders React. */
export function usePose(anchor: Pose) {
  const session = useSession();
  const sensed = useSharedValue<Pose | null>(null);
  const pose = useSharedValue<Pose | null>(null);
  const [hasCompass] = useState(() => createSignal(true));

  useEffect(
    () =>
      followPose(session, anchor, (reading) => {
        sensed.set(reading.pose);
        hasCompass.set(reading.hasCompass);
      }),
    [session, anchor, sensed, hasCompass],
  );

  useFrameCallback(({ timeSincePreviousFrame }) => {
    "worklet";
    const target = sensed.get();
    if (target) pose.set(easeTowards(pose.get() ?? target, target, timeSincePreviousFrame ?? 0));
  });

  return { pose, hasCompass: useSignal(hasCompass) };
}
