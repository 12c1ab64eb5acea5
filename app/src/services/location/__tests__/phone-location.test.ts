import { getForegroundPermissionsAsync, hasServicesEnabledAsync, watchPositionAsync } from "expo-location";
import { phoneLocation } from "../phone-location";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

function watch() {
  const remove = jest.fn();
  const listener = jest.fn();
  watchPositionAsync.mockResolvedValue({ remove });
  const stop = phoneLocation.watch(listener);
  const [options, report] = watchPositionAsync.mock.lastCall;
  return { remove, listener, stop, options, report };
}

test("a phone that stands still is asked for fixes too", () => {
  expect(watch().options).toMatchObject({ distanceInterval: 0, timeInterval: 1000 });
});

test("a watch never raises Android's own dialog about location being off", () => {
  expect(watch().options.mayShowUserSettingsDialog).toBe(false);
});

test.each([
  [12, 12],
  [null, Infinity],
  [-1, Infinity],
])("an accuracy of %s becomes %s m", (accuracy, accuracyM) => {
  const { report, listener } = watch();

  report({ coords: { latitude: 33, longitude: 130.4, accuracy }, timestamp: 1000 });

  expect(listener).toHaveBeenCalledWith({ lat: 33, lng: 130.4, t: 1000, accuracyM });
});

test("a watch that is stopped before it has started is still removed", async () => {
  const { stop, remove } = watch();

  stop();
  await new Promise((resolve) => setTimeout(resolve));

  expect(remove).toHaveBeenCalledTimes(1);
});

test.each([
  [{ ios: { accuracy: "full" } }, "precise"],
  [{ ios: { accuracy: "reduced" } }, "approximate"],
  [{ android: { accuracy: "fine" } }, "precise"],
  [{ android: { accuracy: "coarse" } }, "approximate"],
])("the permission %j is %s", async (permission, precision) => {
  hasServicesEnabledAsync.mockResolvedValue(true);
  getForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await phoneLocation.precision()).toBe(precision);
});

test("the phone's own location switch being off is reported", async () => {
  hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await phoneLocation.precision()).toBe("off");
});
