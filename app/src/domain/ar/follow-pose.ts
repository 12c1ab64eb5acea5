import { city, SECOND_MS } from "@machiayumi/contract";
import type { Services } from "@/services";
import type { Unsubscribe } from "@/utils/signal";
import { poseOf, rolled, rollOf, type Pose } from "./pose";

const SENSOR_WAIT_MS = 3 * SECOND_MS;

/** A phone with no compass, or with one that stays silent, is taken to look straight at `anchor`. */
export function followPose(
  { heading, clock }: Services,
  anchor: Pose,
  listener: (reading: { pose: Pose; hasCompass: boolean }) => void,
): Unsubscribe {
  const stopWaiting = clock.after(SENSOR_WAIT_MS, () => listener({ pose: anchor, hasCompass: false }));
  const stopWatching = heading.watch((attitude) => {
    stopWaiting();
    const pose = poseOf(attitude, city.declinationDeg);
    const hasCompass = attitude.xAxis !== null;
    listener({ pose: hasCompass ? pose : rolled(anchor, rollOf(pose)), hasCompass });
  });
  return () => {
    stopWaiting();
    stopWatching();
  };
}
