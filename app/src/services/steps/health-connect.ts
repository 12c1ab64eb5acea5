import { DAY_MS } from "@machiayumi/contract";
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
  type ReadRecordsOptions,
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

async function typedInSteps(options: ReadRecordsOptions): Promise<number> {
  const { records, pageToken } = await readRecords("Steps", options);
  const onThisPage = records
    .filter(({ metadata }) => metadata?.recordingMethod === RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY)
    .reduce((total, { count }) => total + count, 0);
  return onThisPage + (pageToken ? await typedInSteps({ ...options, pageToken }) : 0);
}

export function createHealthConnectSteps(store: SecureStore): HealthSteps {
  return {
    // Reading is allowed from 30 days before the first grant, which came no later than the first read.
    async reachesBackTo(now) {
      const firstReadAt = await store.get(FIRST_READ_KEY);
      if (firstReadAt === null) await store.set(FIRST_READ_KEY, String(now));
      return Number(firstReadAt ?? now) - 30 * DAY_MS;
    },

    // Only the aggregate merges the watch with the phone, and it cannot leave typed-in steps out.
    async stepsBetween(from, to) {
      const [startTime, endTime] = [new Date(from).toISOString(), new Date(to).toISOString()];
      const timeRangeFilter = { operator: "between", startTime, endTime } as const;
      const { COUNT_TOTAL: total } = await aggregateRecord({ recordType: "Steps", timeRangeFilter });
      return total === 0 ? 0 : Math.max(0, total - (await typedInSteps({ timeRangeFilter })));
    },

    async openSettings() {
      if (await isReady()) openHealthConnectSettings();
      else await openURL(STORE_PAGE);
    },
  };
}
