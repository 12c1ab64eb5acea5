import { hasStartedLocationUpdatesAsync, startLocationUpdatesAsync, stopLocationUpdatesAsync } from "expo-location";
import { LocationUpdatesHandle } from "expo-location/next";
import { defineTask } from "expo-task-manager";
import { classicTracker, liveTracker } from "../phone-tracker";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location/next", () => ({ LocationProfile: { FITNESS: "fitness" }, LocationUpdatesHandle: jest.fn() }));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const NOTIFICATION = { title: "記録中", body: "歩き終えたらオフに" };
const PLACE = { latitude: 33, longitude: 130.4 };

function runTask(tracker, receive, body) {
  tracker.deliverTo(receive);
  const [, task] = defineTask.mock.lastCall;
  return task(body);
}

describe("the live tracker", () => {
  const data = { coordinates: PLACE, horizontalAccuracy: 5, timestamp: 1000.4 };

  function recordCalls() {
    const calls = [];
    const handle = {
      withProfile: (profile) => calls.push(profile) && handle,
      start: async () => calls.push("start"),
      stop: async () => calls.push("stop"),
    };
    LocationUpdatesHandle.mockImplementation(() => handle);
    return calls;
  }

  test("it delivers a position as a fix in whole milliseconds", async () => {
    const receive = jest.fn();

    await runTask(liveTracker, receive, { data });

    expect(receive).toHaveBeenCalledWith([{ lat: 33, lng: 130.4, t: 1000, accuracyM: 5 }]);
  });

  test("its task waits for the fix to be stored", async () => {
    const receive = () => Promise.reject(new Error("disk full"));

    await expect(runTask(liveTracker, receive, { data })).rejects.toThrow("disk full");
  });

  test("an error from the phone delivers nothing", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const receive = jest.fn();

    await runTask(liveTracker, receive, { data: null, error: { code: 1, message: "denied" } });

    expect(receive).not.toHaveBeenCalled();
  });

  test("starting replaces updates that may have ended, with the fitness profile", async () => {
    const calls = recordCalls();

    await liveTracker.start(NOTIFICATION);

    expect(calls).toEqual(["stop", "fitness", "start"]);
  });

  test("a stop straight after a start leaves it stopped", async () => {
    const calls = recordCalls();

    await Promise.all([liveTracker.start(NOTIFICATION), liveTracker.stop()]);

    expect(calls.at(-1)).toBe("stop");
  });
});

describe("the classic tracker", () => {
  test("it delivers a whole batch", async () => {
    const receive = jest.fn();
    const locations = [1000, 2000].map((timestamp) => ({ coords: { ...PLACE, accuracy: 9 }, timestamp }));

    await runTask(classicTracker, receive, { data: { locations } });

    expect(receive).toHaveBeenCalledWith([1000, 2000].map((t) => ({ lat: 33, lng: 130.4, t, accuracyM: 9 })));
  });

  test("it asks for every fix, in a foreground service with the given texts", async () => {
    await classicTracker.start(NOTIFICATION);

    expect(startLocationUpdatesAsync.mock.lastCall).toMatchObject([
      "footprints",
      {
        distanceInterval: 0,
        foregroundService: { notificationTitle: "記録中", notificationBody: "歩き終えたらオフに" },
      },
    ]);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])("with a running task being %s, stopping unregisters it %s times", async (isRunning, times) => {
    hasStartedLocationUpdatesAsync.mockResolvedValue(isRunning);

    await classicTracker.stop();

    expect(stopLocationUpdatesAsync).toHaveBeenCalledTimes(times);
  });
});
