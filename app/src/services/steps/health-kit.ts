import {
  AuthorizationRequestStatus,
  ComparisonPredicateOperator,
  getEarliestAuthorizedSampleDates,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  isProtectedDataAvailableAsync,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from "@kingstinct/react-native-healthkit";
import { cityDateOf, startOfCityDay } from "@machiayumi/contract";
import { openURL } from "expo-linking";
import type { Permission } from "@/services/permissions";
import type { HealthSteps } from ".";

const STEP_COUNT = "HKQuantityTypeIdentifierStepCount";
const ACCESS = { toRead: [STEP_COUNT] } as const;
const NOT_TYPED_IN = {
  withMetadataKey: "HKWasUserEntered",
  operatorType: ComparisonPredicateOperator.notEqualTo,
  value: true,
};

/** "granted" only means that the walker has been asked. No query may come before that, or HealthKit can crash. */
export const healthKitPermission: Permission = {
  async check() {
    if (!isHealthDataAvailable()) return "denied";
    const wasAsked = (await getRequestStatusForAuthorization(ACCESS)) === AuthorizationRequestStatus.unnecessary;
    return wasAsked ? "granted" : "undetermined";
  },
  async request() {
    if (isHealthDataAvailable()) await requestAuthorization(ACCESS);
    return healthKitPermission.check();
  },
};

export const healthKitSteps: HealthSteps = {
  reachesBackTo: async () => (await getEarliestAuthorizedSampleDates([STEP_COUNT]))[STEP_COUNT]?.getTime() ?? 0,

  async stepsBetween(from, to) {
    if (!(await isProtectedDataAvailableAsync()))
      throw new Error("Health data cannot be read while the phone is locked.");
    // Within a day, a sample that began earlier holds steps that are counted already, or are from before the install.
    const strictStartDate = from !== startOfCityDay(cityDateOf(from));
    // Statistics merge the watch with the phone, and split a sample that spans midnight between two buckets.
    const buckets = await queryStatisticsCollectionForQuantity(
      STEP_COUNT,
      ["cumulativeSum"],
      new Date(from),
      { hour: 24 },
      {
        unit: "count",
        filter: { date: { startDate: new Date(from), endDate: new Date(to), strictStartDate }, metadata: NOT_TYPED_IN },
      },
    );
    // Swift keeps dates as seconds in a float, so one can come back a millisecond off.
    const wanted = buckets.find(({ startDate }) => startDate && Math.abs(startDate.getTime() - from) <= 1);
    return wanted?.sumQuantity?.quantity ?? 0;
  },

  async openSettings() {
    await openURL("x-apple-health://");
  },
};
