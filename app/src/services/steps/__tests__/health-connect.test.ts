import { DAY_MS, HOUR_MS, startOfCityDay } from "@machiayumi/contract";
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
const atHour = (hour) => midnight + hour * HOUR_MS;
const measured = (count, [from, to] = [8, 9]) => ({
  count,
  startTime: new Date(atHour(from)).toISOString(),
  endTime: new Date(atHour(to)).toISOString(),
  metadata: { recordingMethod: 2 },
});
const typed = (count, hours) => ({ ...measured(count, hours), metadata: { recordingMethod: 3 } });
const createSteps = () => createHealthConnectSteps(createFakeSecureStore(forgetfulMemory));

function readDay(total, ...pages) {
  healthConnect.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: total });
  healthConnect.readRecords.mockImplementation(async (_type, { pageToken = "0" }) => {
    const next = Number(pageToken) + 1;
    return { records: pages[Number(pageToken)], pageToken: next < pages.length ? String(next) : "" };
  });
  return createSteps().stepsBetween(midnight, midnight + DAY_MS);
}

/** Like Health Connect, it shares out by time a record that the range cuts. */
function readHours([from, to], records) {
  healthConnect.readRecords.mockResolvedValue({ records });
  healthConnect.aggregateRecord.mockImplementation(async ({ timeRangeFilter: range }) => {
    const shares = records.map(({ count, startTime, endTime }) => {
      const [start, end] = [Date.parse(startTime), Date.parse(endTime)];
      const overlap = Math.min(end, Date.parse(range.endTime)) - Math.max(start, Date.parse(range.startTime));
      return (count * Math.max(0, overlap)) / (end - start);
    });
    return { COUNT_TOTAL: shares.reduce((total, share) => total + share, 0) };
  });
  return createSteps().stepsBetween(atHour(from), atHour(to));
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
  await readDay(0, []);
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

test("one record for the whole day counts in full at noon", async () => {
  expect(await readHours([0, 12], [measured(6000, [0, 24])])).toBe(6000);
});

test("a count that starts at noon takes no share of a record for the whole day", async () => {
  expect(await readHours([12, 18], [measured(6000, [0, 24])])).toBe(0);
});

test("a count that starts at noon has only the records that began after it", async () => {
  expect(await readHours([12, 18], [measured(2000, [11, 13]), measured(700, [14, 15])])).toBe(700);
});

test("steps typed in for the morning take nothing from the afternoon", async () => {
  expect(await readHours([12, 18], [typed(500, [8, 9]), measured(700, [14, 15])])).toBe(700);
});

test("after months closed, it still reaches back to before the first read", async () => {
  const steps = createSteps();
  await steps.reachesBackTo(midnight);
  expect(await steps.reachesBackTo(midnight + 90 * DAY_MS)).toBe(midnight - 30 * DAY_MS);
});
