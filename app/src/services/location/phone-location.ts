import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  watchPositionAsync,
  type LocationObjectCoords,
} from "expo-location";
import { logFailure } from "@/utils/errors";
import type { Fix, LocationService } from ".";

interface LocationReading {
  coords: Pick<LocationObjectCoords, "latitude" | "longitude" | "accuracy">;
  /** iOS gives fractions of a millisecond. */
  timestamp: number;
}

export function fixOf({ coords, timestamp }: LocationReading): Fix {
  // iOS marks an invalid position with a negative accuracy.
  const accuracyM = coords.accuracy === null || coords.accuracy < 0 ? Infinity : coords.accuracy;
  return { lat: coords.latitude, lng: coords.longitude, t: Math.round(timestamp), accuracyM };
}

export const EVERY_FIX = {
  accuracy: Accuracy.Highest,
  timeInterval: 1000,
  // Without this, Android reports nothing until the phone has moved 25 m.
  distanceInterval: 0,
  // Android's "turn on location" dialog pauses the app. Declining it would start the watch, and so the dialog, again.
  mayShowUserSettingsDialog: false,
};

export const phoneLocation: LocationService = {
  watch(listener) {
    const started = watchPositionAsync(EVERY_FIX, (location) => listener(fixOf(location))).catch(logFailure);
    return () => void started.then((subscription) => subscription?.remove());
  },
  async precision() {
    if (!(await hasServicesEnabledAsync())) return "off";
    const { ios, android } = await getForegroundPermissionsAsync();
    return ios?.accuracy === "reduced" || android?.accuracy === "coarse" ? "approximate" : "precise";
  },
};
