import { DAY_MS, startOfCityDay } from "@machiayumi/contract";
import * as healthConnect from "react-native-health-connect";
import { forgetfulMemory } from "@/test/fakes/memory";
import { createFakeSecureStore } from "@/test/fakes/system";
import { createHealthConnectSteps, healthConnectPermission } from "../health-connect";

jest.mock("react-native-health-connect", () => ({
  ...jest.requireActual("react-native-health-connect"),
  aggregateRecord: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: async () => true,
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const { SDK_AVAILABLE, SDK_UNAVAILABLE } = healthConnect.SdkAvailabilityStatus;
const READ_STEPS = { accessType: "read", recordType: "Steps" };
const midnight = startOfCityDay("2027-03-10");
const measured = (count) => ({ count, metadata: { recordingMethod: 2 } });
const typed = (count) => ({ count, metadata: { recordingMethod: 3 } });
const createSteps = () => createHealthConnectSteps(createFakeSecureStore(forgetfulMemory));

function readDay(total, ...pages) {
  healthConnect.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: total });
  healthConnect.readRecords.mockImplementation(async (_type, { pageToken = "0" }) => {
    const next = Number(pageToken) + 1;
    return { records: pages[Number(pageToken)], pageToken: next < pages.length ? String(next) : "" };
  });
  return createSteps().stepsBetween(midnight, midnight + DAY_MS);
}

function ask({ status = SDK_AVAILABLE, granted }) {
  healthConnect.getSdkStatus.mockResolvedValue(status);
  healthConnect.getGrantedPermissions.mockResolvedValue(granted);
  return healthConnectPermission.request();
}

test("it asks to read steps and nothing else", async () => {
  expect(await ask({ granted: [READ_STEPS] })).toBe("granted");
  expect(healthConnect.requestPermission).toHaveBeenCalledWith([READ_STEPS]);
});

test("a request that resolves without the permission is a refusal", async () => {
  expect(await ask({ granted: [] })).toBe("denied");
});

test("a phone without Health Connect is never prompted", async () => {
  expect(await ask({ status: SDK_UNAVAILABLE })).toBe("denied");
  expect(healthConnect.requestPermission).not.toHaveBeenCalled();
});

test("the range is given as instants, whatever the phone's time zone", async () => {
  await readDay(0);
  expect(healthConnect.aggregateRecord).toHaveBeenCalledWith({
    recordType: "Steps",
    timeRangeFilter: {
      operator: "between",
      startTime: "2027-03-09T15:00:00.000Z",
      endTime: "2027-03-10T15:00:00.000Z",
    },
  });
});

test("a phone and a watch are not added together", async () => {
  expect(await readDay(5000, [measured(5000), measured(4800)])).toBe(5000);
});

test("typed-in steps are left out, on any page, with no double counting", async () => {
  expect(await readDay(25_000, [measured(5000), measured(4800)], [typed(20_000)])).toBe(5000);
});

test("leaving out typed-in steps never gives a negative count", async () => {
  expect(await readDay(20_000, [typed(20_000), typed(15_000)])).toBe(0);
});

test("after months closed, it still reaches back to before the first read", async () => {
  const steps = createSteps();
  await steps.reachesBackTo(midnight);
  expect(await steps.reachesBackTo(midnight + 90 * DAY_MS)).toBe(midnight - 30 * DAY_MS);
});
