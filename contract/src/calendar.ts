import { z } from "zod";
import { city } from "./city.ts";

/** A day on the city's calendar, as YYYY-MM-DD. Such strings compare and sort in date order. */
export type CityDate = string;
export const cityDateSchema = z.iso.date();

/** Both ends are included. */
export interface DateRange {
  from: CityDate;
  to: CityDate;
}

export const PERIODS = ["day", "week", "month"] as const;
export type Period = (typeof PERIODS)[number];

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// A fixed offset rather than Intl: the phone's zone, calendar and locale must never move a day.
const OFFSET_MS = city.utcOffsetMinutes * MINUTE_MS;

/** The city's wall clock at an instant, as YYYY-MM-DDTHH:mm. */
export function cityDateTimeOf(instant: number): string {
  return new Date(instant + OFFSET_MS).toISOString().slice(0, 16);
}

export function instantOfCityDateTime(dateTime: string): number {
  return Date.parse(`${dateTime}:00Z`) - OFFSET_MS;
}

export function cityDateOf(instant: number): CityDate {
  return cityDateTimeOf(instant).slice(0, 10);
}

export function startOfCityDay(date: CityDate): number {
  return instantOfCityDateTime(`${date}T00:00`);
}

export function addDays(date: CityDate, days: number): CityDate {
  return cityDateOf(startOfCityDay(date) + days * DAY_MS);
}

export function daysBetween(from: CityDate, to: CityDate): number {
  return (startOfCityDay(to) - startOfCityDay(from)) / DAY_MS;
}

export function datesIn({ from, to }: DateRange): CityDate[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

/** `month` starts at 1, and `weekday` at 0 for Sunday. */
export function dateParts(date: CityDate) {
  const utc = new Date(`${date}T00:00:00Z`);
  return { year: utc.getUTCFullYear(), month: utc.getUTCMonth() + 1, day: utc.getUTCDate(), weekday: utc.getUTCDay() };
}

function firstOfMonth(date: CityDate): CityDate {
  return `${date.slice(0, 8)}01`;
}

/** The day, the Monday-to-Sunday week or the month that holds `date`. */
export function periodRange(period: Period, date: CityDate): DateRange {
  switch (period) {
    case "day":
      return { from: date, to: date };
    case "week": {
      const daysSinceMonday = (dateParts(date).weekday + 6) % 7;
      const monday = addDays(date, -daysSinceMonday);
      return { from: monday, to: addDays(monday, 6) };
    }
    case "month": {
      const first = firstOfMonth(date);
      const firstOfNext = firstOfMonth(addDays(first, 31));
      return { from: first, to: addDays(firstOfNext, -1) };
    }
  }
}
