import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  addDays,
  cityDateOf,
  cityDateSchema,
  cityDateTimeOf,
  dateParts,
  datesIn,
  DAY_MS,
  daysBetween,
  instantOfCityDateTime,
  MINUTE_MS,
  periodRange,
  PERIODS,
  startOfCityDay,
} from "../calendar.ts";

const anyInstant = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2101, 0) });
const anyDate = anyInstant.map(cityDateOf);

describe("the city's day", () => {
  it.each([
    ["2027-01-31T14:59:59.999Z", "2027-01-31"],
    ["2027-01-31T15:00:00.000Z", "2027-02-01"],
  ])("at %s is %s", (instant, date) => {
    expect(cityDateOf(Date.parse(instant))).toBe(date);
  });

  it("holds every instant that is given its date", async () => {
    await fc.assert(
      fc.property(anyInstant, (instant) => {
        const sinceMidnight = instant - startOfCityDay(cityDateOf(instant));

        expect(sinceMidnight).toBeGreaterThanOrEqual(0);
        expect(sinceMidnight).toBeLessThan(DAY_MS);
      }),
    );
  });

  it("has a wall clock that leads back to the same minute", async () => {
    await fc.assert(
      fc.property(anyInstant, (instant) => {
        expect(instantOfCityDateTime(cityDateTimeOf(instant))).toBe(instant - (instant % MINUTE_MS));
      }),
    );
  });

  it("splits into parts, with Sunday as weekday 0", () => {
    expect(dateParts("2027-01-31")).toEqual({ year: 2027, month: 1, day: 31, weekday: 0 });
  });

  it.each(["2027-02-29", "2027-04-31", "2027-1-1", "2027/01/01"])("cannot be %s", (date) => {
    expect(cityDateSchema.safeParse(date).success).toBe(false);
  });
});

describe("counting days", () => {
  it("lists a range with both its ends, across a leap day", () => {
    expect(datesIn({ from: "2028-02-28", to: "2028-03-01" })).toEqual(["2028-02-28", "2028-02-29", "2028-03-01"]);
  });

  it("lists nothing for a range that ends before it starts", () => {
    expect(datesIn({ from: "2027-03-10", to: "2027-03-01" })).toEqual([]);
  });

  it("measures what was added", async () => {
    await fc.assert(
      fc.property(anyDate, fc.integer({ min: -4000, max: 4000 }), (date, days) => {
        expect(daysBetween(date, addDays(date, days))).toBe(days);
      }),
    );
  });
});

describe("a period", () => {
  it.each([
    ["day", "2027-01-31", "2027-01-31", "2027-01-31"],
    ["week", "2027-01-31", "2027-01-25", "2027-01-31"],
    ["week", "2027-02-01", "2027-02-01", "2027-02-07"],
    ["week", "2027-01-01", "2026-12-28", "2027-01-03"],
    ["month", "2026-12-31", "2026-12-01", "2026-12-31"],
    ["month", "2028-02-01", "2028-02-01", "2028-02-29"],
  ])("of a %s around %s runs from %s to %s", (period, date, from, to) => {
    expect(periodRange(period, date)).toEqual({ from, to });
  });

  it.each(PERIODS)("of a %s holds its date, and is the same from each of its days", async (period) => {
    await fc.assert(
      fc.property(anyDate, (date) => {
        const range = periodRange(period, date);

        expect(datesIn(range)).toContain(date);
        for (const day of datesIn(range)) expect(periodRange(period, day)).toEqual(range);
      }),
    );
  });
});
