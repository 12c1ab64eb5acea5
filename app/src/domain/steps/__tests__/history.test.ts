import { at } from "@/test/test-phone";
import { estimatedKm, summariseDays } from "../history";

const week = { from: "2027-03-04", to: "2027-03-10" };

test("the average is over the days since install, empty ones included", () => {
  const stored = [{ date: "2027-03-08", steps: 9000 }];
  expect(summariseDays(stored, week, at("2027-03-08T23:00"))).toMatchObject({ total: 9000, average: 3000 });
});

test("a day with no row is shown as zero", () => {
  const { days } = summariseDays([{ date: "2027-03-09", steps: 5 }], week, at("2027-01-01T00:00"));
  expect(days.map(({ steps }) => steps)).toEqual([0, 0, 0, 0, 0, 5, 0]);
});

test("the distance is estimated at 70 cm a step", () => {
  expect(estimatedKm(6842)).toBe("4.8");
});
