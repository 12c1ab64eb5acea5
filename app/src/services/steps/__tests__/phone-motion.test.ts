import { Pedometer } from "expo-sensors";
import * as fc from "fast-check";
import { loadStepHistory } from "../../../../modules/step-history";
import { stepsInReadings } from "../counter-readings";
import { androidMotion, iosMotion, motionPermission } from "../phone-motion";

jest.mock("expo-sensors", () => ({
  Pedometer: {
    isAvailableAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getStepCountAsync: jest.fn(),
    watchStepCount: jest.fn(),
  },
}));
jest.mock("../../../../modules/step-history", () => ({ loadStepHistory: jest.fn() }));

/** One reading per millisecond from 0; the first is the baseline. */
function readingsOf(...entries) {
  return entries.map((entry, at) => ({
    at,
    boot: 1,
    baseline: at === 0,
    ...(typeof entry === "number" ? { counter: entry } : entry),
  }));
}
const total = (...entries) => stepsInReadings(readingsOf(...entries), 0, Infinity);

describe("Android's counter readings", () => {
  test("leave out what the counter held before the recorder started", () => {
    expect(total(52_000, 52_100)).toBe(100);
  });

  test("go on after a reboot", () => {
    expect(total(0, 3000, { boot: 2, counter: 250 })).toBe(3250);
  });

  test("go on after a reboot whose first reading is already the larger", () => {
    expect(total(0, 100, { boot: 2, counter: 250 })).toBe(350);
  });

  test("never turn negative when the sensor resets", () => {
    expect(total(0, 500, 20)).toBe(520);
  });

  test("leave out the time that the recorder was off", () => {
    expect(total(0, 100, { baseline: true, counter: 9000 }, 9050)).toBe(150);
  });

  test("give each step to exactly one day, wherever midnight falls", () => {
    const entry = fc.record({ counter: fc.nat(5000), boot: fc.nat(2), baseline: fc.boolean() });
    return fc.assert(
      fc.asyncProperty(fc.array(entry), fc.nat(12), async (entries, midnight) => {
        const readings = readingsOf(...entries);
        const bothDays = stepsInReadings(readings, 0, midnight) + stepsInReadings(readings, midnight, Infinity);
        expect(bothDays).toBe(total(...entries));
      }),
    );
  });
});

test("Android counts from its own module, although the sensor's history call fails there", async () => {
  Pedometer.getStepCountAsync.mockRejectedValue(new Error("not supported on Android"));
  loadStepHistory.mockReturnValue({ readings: async () => readingsOf(0, 700, 1900, 2000) });
  expect(await androidMotion.stepsBetween(2, 10)).toBe(1300);
});

test("Android's recorder is started with the notification's words", async () => {
  const start = jest.fn();
  loadStepHistory.mockReturnValue({ start });
  await androidMotion.recorder.start({ title: "Counting", text: "Turn off in Settings" });
  expect(start).toHaveBeenCalledWith("Counting", "Turn off in Settings");
});

test("iOS counts from the sensor's history", async () => {
  Pedometer.getStepCountAsync.mockImplementation(async (from, to) => ({ steps: to.getTime() - from.getTime() }));
  expect(await iosMotion.stepsBetween(1000, 1420)).toBe(420);
});

test("the live cue stops when its listener leaves", () => {
  const remove = jest.fn();
  Pedometer.watchStepCount.mockReturnValue({ remove });
  iosMotion.onMove(jest.fn())();
  expect(remove).toHaveBeenCalled();
});

test("a phone with no step sensor counts as refused, whatever its permission says", async () => {
  Pedometer.isAvailableAsync.mockResolvedValue(false);
  Pedometer.getPermissionsAsync.mockResolvedValue({ status: "granted" });
  expect(await motionPermission.check()).toBe("denied");
});
