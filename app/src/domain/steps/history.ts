import { cityDateOf, datesIn, type DateRange, type DaySteps } from "@machiayumi/contract";

const STRIDE_M = 0.7;

export function estimatedKm(steps: number): string {
  return ((steps * STRIDE_M) / 1000).toFixed(1);
}

export interface StepHistory {
  /** Every day of the range, oldest first. */
  days: DaySteps[];
  /** The part of `days` since the app was installed. */
  countedDays: DaySteps[];
  total: number;
  average: number;
}

export function summariseDays(stored: DaySteps[], range: DateRange, installedAt: number): StepHistory {
  const stepsByDate = new Map(stored.map(({ date, steps }) => [date, steps]));
  const days = datesIn(range).map((date) => ({ date, steps: stepsByDate.get(date) ?? 0 }));
  const countedDays = days.filter(({ date, steps }) => date >= cityDateOf(installedAt) || steps > 0);
  const total = days.reduce((sum, { steps }) => sum + steps, 0);
  return { days, countedDays, total, average: Math.round(total / Math.max(1, countedDays.length)) };
}
