import { expect, it } from "vitest";
import { chartDays } from "../chart-days";

// Monday to Wednesday.
const recent = { from: "2027-03-08", to: "2027-03-10" };

it("draws a day without steps as zero", () => {
  const days = chartDays({ flags: [], days: [{ date: "2027-03-09", steps: 7000 }] }, recent);

  expect(days.map(({ value }) => value)).toEqual([0, 7000, 0]);
});

it("draws a refused count in place of the day's stored one, and marks it", () => {
  const flags = [{ reason: "over_daily_limit", date: "2027-03-09", steps: 184_320 }];

  const days = chartDays({ flags, days: [{ date: "2027-03-09", steps: 7000 }] }, recent);

  expect(days.filter(({ isMarked }) => isMarked)).toEqual([{ date: "2027-03-09", value: 184_320, isMarked: true }]);
});

it("puts an older flagged week before the recent days", () => {
  const flags = [{ reason: "heavy_week", date: "2027-01-04", steps: 60_000 }];

  const days = chartDays({ flags, days: [] }, recent);

  expect(days.slice(6, 8)).toMatchObject([
    { date: "2027-01-10", isMarked: true },
    { date: "2027-03-08", isMarked: false },
  ]);
});

it("stops this week's flag at today", () => {
  const flags = [{ reason: "heavy_week", date: "2027-03-08", steps: 60_000 }];

  expect(chartDays({ flags, days: [] }, recent)).toHaveLength(3);
});
