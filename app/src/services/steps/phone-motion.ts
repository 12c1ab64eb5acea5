import { DAY_MS } from "@machiayumi/contract";
import { Pedometer } from "expo-sensors";
import type { Permission } from "@/services/permissions";
import { loadStepHistory } from "../../../modules/step-history";
import { expoPermission } from "../permissions/expo-permission";
import type { MotionSteps } from ".";
import { stepsInReadings } from "./counter-readings";

const systemPermission = expoPermission(Pedometer.getPermissionsAsync, Pedometer.requestPermissionsAsync);

/** A phone with no step sensor counts as a refusal, so that Home says that nothing is counting. */
export const motionPermission: Permission = {
  check: async () => ((await Pedometer.isAvailableAsync()) ? systemPermission.check() : "denied"),
  request: async () => ((await Pedometer.isAvailableAsync()) ? systemPermission.request() : "denied"),
};

const sensor: Omit<MotionSteps, "stepsBetween"> = {
  reachesBackTo: async (now) => now - 7 * DAY_MS,
  onMove(listener) {
    const subscription = Pedometer.watchStepCount(() => listener());
    return () => subscription.remove();
  },
};

export const iosMotion: MotionSteps = {
  ...sensor,
  stepsBetween: async (from, to) => (await Pedometer.getStepCountAsync(new Date(from), new Date(to))).steps,
};

export const androidMotion: MotionSteps = {
  ...sensor,
  stepsBetween: async (from, to) => stepsInReadings(await loadStepHistory().readings(from, to), from, to),
  recorder: {
    start: ({ title, text }) => loadStepHistory().start(title, text),
    stop: () => loadStepHistory().stop(),
    erase: () => loadStepHistory().erase(),
  },
};
