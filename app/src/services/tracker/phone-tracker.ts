import {
  ActivityType,
  hasStartedLocationUpdatesAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  type LocationObject,
} from "expo-location";
import { LocationProfile, LocationUpdatesHandle, type Position } from "expo-location/next";
import { defineTask, type TaskManagerTaskExecutor } from "expo-task-manager";
import { LIGHT_COLORS } from "@/constants/colors";
import { logFailure } from "@/utils/errors";
import { createQueue } from "@/utils/one-at-a-time";
import type { Tracker } from ".";
import { EVERY_FIX, fixOf } from "../location/phone-location";

const TASK = "footprints";

// Starting and stopping take two calls each, which must not interleave.
const inTurn = createQueue();

function unlessFailed<Data>(work: (data: Data) => Promise<unknown>): TaskManagerTaskExecutor<Data> {
  return async ({ data, error }) => {
    if (error) logFailure(error);
    else await work(data);
  };
}

function fixOfPosition({ coordinates, horizontalAccuracy, timestamp }: Position) {
  return fixOf({ coords: { ...coordinates, accuracy: horizontalAccuracy }, timestamp });
}

/** For iOS, on Core Location's live updates, which keep coming from a phone in a pocket. */
export const liveTracker: Tracker = {
  // expo-location's own defineLocationTask does not wait for its callback, so the app could be suspended mid-write.
  deliverTo: (receive) =>
    defineTask(
      TASK,
      unlessFailed((position: Position) => receive([fixOfPosition(position)])),
    ),
  start: () =>
    inTurn(async () => {
      const updates = new LocationUpdatesHandle(TASK);
      // Switching location off ends the updates for good, though the task stays registered.
      await updates.stop();
      await updates.withProfile(LocationProfile.FITNESS).start();
    }),
  stop: () => inTurn(() => new LocationUpdatesHandle(TASK).stop()),
};

/** For Android, as a foreground service. It also runs on iOS, should live updates disappoint there. */
export const classicTracker: Tracker = {
  deliverTo: (receive) =>
    defineTask(
      TASK,
      unlessFailed(({ locations }: { locations: LocationObject[] }) => receive(locations.map(fixOf))),
    ),
  start: ({ title, body }) =>
    inTurn(() =>
      startLocationUpdatesAsync(TASK, {
        ...EVERY_FIX,
        // Off screen, fixes are handed over in batches, which wakes the app less often.
        deferredUpdatesInterval: 10_000,
        foregroundService: {
          notificationTitle: title,
          notificationBody: body,
          notificationColor: LIGHT_COLORS.primary,
        },
        activityType: ActivityType.Fitness,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
      }),
    ),
  stop: () =>
    inTurn(async () => {
      if (await hasStartedLocationUpdatesAsync(TASK)) await stopLocationUpdatesAsync(TASK);
    }),
};
