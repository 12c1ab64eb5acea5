import { HOUR_MS, MINUTE_MS } from "@machiayumi/contract";
import { kmPerHour, minutesOf, stopwatchText } from "../walk-figures";

test.each([
  [-500, "00:00"],
  [425_000, "07:05"],
  [HOUR_MS - 1, "59:59"],
  [HOUR_MS, "1:00:00"],
])("%s ms read %s on the stopwatch", (elapsedMs, text) => {
  expect(stopwatchText(elapsedMs)).toBe(text);
});

test("the shortest walk lasts a minute", () => {
  expect(minutesOf({ startedAt: 0, endedAt: 5000 })).toBe(1);
});

test("2 km in half an hour is 4 km/h", () => {
  expect(kmPerHour({ startedAt: 0, endedAt: 30 * MINUTE_MS, distanceM: 2000 })).toBe(4);
});

test("a walk that took no time has no speed", () => {
  expect(kmPerHour({ startedAt: 0, endedAt: 0, distanceM: 0 })).toBe(0);
});
