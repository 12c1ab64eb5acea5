import * as healthKit from "@kingstinct/react-native-healthkit";
import { DAY_MS, startOfCityDay } from "@machiayumi/contract";
import { healthKitPermission, healthKitSteps } from "../health-kit";

jest.mock("@kingstinct/react-native-healthkit", () => ({
  AuthorizationRequestStatus: { shouldRequest: 1, unnecessary: 2 },
  ComparisonPredicateOperator: { notEqualTo: 5 },
  isHealthDataAvailable: () => true,
  isProtectedDataAvailableAsync: jest.fn(),
  getEarliestAuthorizedSampleDates: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const STEPS = "HKQuantityTypeIdentifierStepCount";
const midnight = startOfCityDay("2027-03-10");
const bucket = (start, quantity) => ({ startDate: new Date(start), sumQuantity: { quantity } });

function readDay(buckets, { unlocked = true, from = midnight } = {}) {
  healthKit.isProtectedDataAvailableAsync.mockResolvedValue(unlocked);
  healthKit.queryStatisticsCollectionForQuantity.mockResolvedValue(buckets);
  return healthKitSteps.stepsBetween(from, midnight + DAY_MS);
}

test("it asks to read steps and nothing else", async () => {
  await healthKitPermission.request();
  expect(healthKit.requestAuthorization).toHaveBeenCalledWith({ toRead: [STEPS] });
});

test.each([
  ["shouldRequest", "undetermined"],
  ["unnecessary", "granted"],
])("a request status of %s reads as %s", async (status, state) => {
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(healthKit.AuthorizationRequestStatus[status]);
  expect(await healthKitPermission.check()).toBe(state);
});

test("it asks for merged statistics of the city's day, without typed-in steps", async () => {
  await readDay([]);
  expect(healthKit.queryStatisticsCollectionForQuantity).toHaveBeenCalledWith(
    STEPS,
    ["cumulativeSum"],
    new Date(midnight),
    { hour: 24 },
    {
      unit: "count",
      filter: {
        date: { startDate: new Date(midnight), endDate: new Date(midnight + DAY_MS), strictStartDate: false },
        metadata: { withMetadataKey: "HKWasUserEntered", operatorType: 5, value: true },
      },
    },
  );
});

test("the part of a sample that lies before midnight stays with yesterday", async () => {
  expect(await readDay([bucket(midnight - DAY_MS, 200), bucket(midnight, 70)])).toBe(70);
});

test("a count that starts at noon leaves out a sample that began before it", async () => {
  await readDay([], { from: midnight + DAY_MS / 2 });
  const { filter } = healthKit.queryStatisticsCollectionForQuantity.mock.lastCall.at(-1);
  expect(filter.date.strictStartDate).toBe(true);
});

test("a day with no statistics has no steps", async () => {
  expect(await readDay([])).toBe(0);
});

test("a locked phone is a failure and not an empty day", async () => {
  await expect(readDay([], { unlocked: false })).rejects.toThrow("locked");
});

test("it reaches back only as far as the walker has allowed", async () => {
  healthKit.getEarliestAuthorizedSampleDates.mockResolvedValue({ [STEPS]: new Date(midnight) });
  expect(await healthKitSteps.reachesBackTo(midnight + DAY_MS)).toBe(midnight);
});
