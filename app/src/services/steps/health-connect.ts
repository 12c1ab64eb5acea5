import { cityDateOf, DAY_MS, startOfCityDay } from "@machiayumi/contract";
import { openURL } from "expo-linking";
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordResult,
} from "react-native-health-connect";
import type { Permission } from "@/services/permissions";
import type { SecureStore } from "@/services/secure-store";
import type { HealthSteps } from ".";

const STORE_PAGE = "market://details?id=com.google.android.apps.healthdata";
const FIRST_READ_KEY = "healthConnectFirstReadAt";

async function isReady(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

/** Health Connect does not say whether it has been asked, so "denied" covers that case too. */
export const healthConnectPermission: Permission = {
  async check() {
    const granted = (await isReady()) ? await getGrantedPermissions() : [];
    const canRead = granted.some(({ accessType, recordType }) => accessType === "read" && recordType === "Steps");
    return canRead ? "granted" : "denied";
  },
  async request() {
    if (await isReady()) await requestPermission([{ accessType: "read", recordType: "Steps" }]);
    return healthConnectPermission.check();
  },
};

type StepRecord = RecordResult<"Steps">;

function between(from: number, to: number) {
  return { operator: "between", startTime: new Date(from).toISOString(), endTime: new Date(to).toISOString() } as const;
}

async function recordsBetween(from: number, to: number, pageToken?: string): Promise<StepRecord[]> {
  const page = await readRecords("Steps", { timeRangeFilter: between(from, to), pageToken });
  return page.pageToken ? [...page.records, ...(await recordsBetween(from, to, page.pageToken))] : page.records;
}

/** The first instant from `instant` on that no earlier record reaches past. */
function clearOfEarlierRecords(records: StepRecord[], instant: number): number {
  const earlier = records.filter(({ startTime }) => Date.parse(startTime) < instant);
  return Math.max(instant, ...earlier.map(({ endTime }) => Date.parse(endTime)));
}

function typedInSince(records: StepRecord[], instant: number): number {
  return records
    .filter(({ metadata }) => metadata?.recordingMethod === RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY)
    .filter(({ endTime }) => Date.parse(endTime) > instant)
    .reduce((total, { count }) => total + count, 0);
}

export function createHealthConnectSteps(store: SecureStore): HealthSteps {
  return {
    // Reading is allowed from 30 days before the first grant, which came no later than the first read.
    async reachesBackTo(now) {
      const firstReadAt = await store.get(FIRST_READ_KEY);
      if (firstReadAt === null) await store.set(FIRST_READ_KEY, String(now));
      return Number(firstReadAt ?? now) - 30 * DAY_MS;
    },

    // Health Connect shares out by time a record that the range cuts, and Samsung Health keeps one record for the
    // whole day. So the range cuts none: it runs to the day's end, and starts after any record that began earlier.
    async stepsBetween(from) {
      const dayStart = startOfCityDay(cityDateOf(from));
      const dayEnd = dayStart + DAY_MS;
      const records = await recordsBetween(dayStart, dayEnd);
      const start = from === dayStart ? from : clearOfEarlierRecords(records, from);
      if (start >= dayEnd) return 0;

      // Only the aggregate merges the watch with the phone, and it cannot leave typed-in steps out.
      const merged = await aggregateRecord({ recordType: "Steps", timeRangeFilter: between(start, dayEnd) });
      return Math.max(0, merged.COUNT_TOTAL - typedInSince(records, start));
    },

    async openSettings() {
      if (await isReady()) openHealthConnectSettings();
      else await openURL(STORE_PAGE);
    },
  };
}
