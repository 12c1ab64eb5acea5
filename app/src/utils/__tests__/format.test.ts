import { at } from "@/test/test-phone";
import { dateFormats, distanceText } from "../format";

test.each([
  [0, "0 m"],
  [999.4, "999 m"],
  [999.6, "1.00 km"],
  [1005, "1.01 km"],
  [12_344, "12.34 km"],
])("%d metres read %s", (metres, text) => {
  expect(distanceText(metres)).toBe(text);
});

test.each([
  ["ja", "2027年2月1日(月)"],
  ["en", "Mon, Feb 1, 2027"],
])("a date in %s reads %s", (language, text) => {
  expect(dateFormats(language).fullDay("2027-02-01")).toBe(text);
});

test("a time is the city's, on the 24-hour clock", () => {
  expect(dateFormats("ja").dayTime(at("2027-02-01T20:05"))).toBe("2月1日 20:05");
});
