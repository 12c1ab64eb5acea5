import { z } from "zod";
import { type CityDate, cityDateSchema, daysBetween } from "../calendar.ts";

export const OVERVIEW_EARLIEST_DATE = "2000-01-01";
const OVERVIEW_MAX_DAYS = 731;

export const dayRangeSchema = z
  .object({ from: cityDateSchema, to: cityDateSchema })
  .refine(({ from }) => from >= OVERVIEW_EARLIEST_DATE, { path: ["from"], error: "too_early" })
  .refine(({ from, to }) => from <= to, { path: ["to"], error: "ends_before_start" })
  .refine(({ from, to }) => daysBetween(from, to) < OVERVIEW_MAX_DAYS, { path: ["to"], error: "too_many_days" });

export interface DayTotal {
  date: CityDate;
  /** Those with at least one step, leaving out the excluded. */
  walkers: number;
  steps: number;
}

export function meanSteps({ walkers, steps }: Omit<DayTotal, "date">): number | null {
  return walkers === 0 ? null : Math.round(steps / walkers);
}

export interface Headlines {
  today: DayTotal;
  walkerCount: number;
  flaggedCount: number;
}
