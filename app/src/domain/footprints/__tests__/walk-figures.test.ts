import { HOUR_MS, MINUTE_MS } from "@machiayumi/contract";
import { elapsedParts, kmPerHour, minutesOf } from "../walk-figures";

test.each([
  [-500, ["0 minute", "0 second"]],
  [HOUR_MS - 1, ["59 minute", "59 second"]],
  [HOUR_MS, ["1 hour", "0 minute"]],
])("%s ms have the parts %j", (elapsedMs, parts) => {
  expect(elapsedParts(elapsedMs).map(({ value, unit }) => `${value} ${unit}`)).toEqual(parts);
});

test("a walk from 09:00 until just before 09:48 lasts 47 minutes, as its clock times say", () => {
  expect(minutesOf({ startedAt: 0, endedAt: 48 * MINUTE_MS - 1 })).toBe(47);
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
