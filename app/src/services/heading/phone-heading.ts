import { Accelerometer, DeviceMotion, MagnetometerUncalibrated, type DeviceMotionMeasurement } from "expo-sensors";
import { Platform } from "react-native";
import { logFailure } from "@/utils/errors";
import type { Attitude, Heading } from ".";

type Listener = (attitude: Attitude) => void;

const INTERVAL_MS = 33;
const isIos = Platform.OS === "ios";

// Without a compass, iOS still offers DeviceMotion and Magnetometer, with a north of its own choosing.
const hasCompass = () => (isIos ? MagnetometerUncalibrated : DeviceMotion).isAvailableAsync();

function listenToCompass(listener: Listener) {
  DeviceMotion.setUpdateInterval(INTERVAL_MS);
  return DeviceMotion.addListener(({ rotation }: Partial<DeviceMotionMeasurement>) => {
    // Android's first events may have no rotation yet.
    if (!rotation) return;
    listener({ alpha: rotation.alpha, beta: rotation.beta, gamma: rotation.gamma, xAxis: isIos ? "north" : "east" });
  });
}

function listenToGravity(listener: Listener) {
  // Android's reading points at the sky, and that of iOS at the ground.
  const skyward = isIos ? -1 : 1;
  Accelerometer.setUpdateInterval(INTERVAL_MS);
  return Accelerometer.addListener(({ x, y, z }) => {
    const beta = Math.atan2(skyward * y, Math.hypot(x, z));
    const gamma = Math.atan2(-skyward * x, skyward * z);
    listener({ alpha: 0, beta, gamma, xAxis: null });
  });
}

export const phoneHeading: Heading = {
  watch(listener) {
    const started = hasCompass()
      .then((available) => (available ? listenToCompass(listener) : listenToGravity(listener)))
      .catch(logFailure);
    return () => void started.then((subscription) => subscription?.remove());
  },
};
