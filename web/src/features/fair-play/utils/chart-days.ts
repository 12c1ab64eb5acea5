import { datesIn, periodRange, type DateRange } from "@machiayumi/contract";
import type { ReviewedWalker } from "@machiayumi/contract/admin/fair-play";

/** The flagged weeks and the recent days. A refused count was never stored as a day, so it comes from its flag. */
export function chartDays({ flags, days }: Pick<ReviewedWalker, "flags" | "days">, recentDays: DateRange) {
  const refused = flags.filter(({ reason }) => reason === "over_daily_limit");
  const stepsByDate = new Map([...days, ...refused].map(({ date, steps }) => [date, steps]));
  const flaggedWeeks = flags.flatMap(({ date }) => datesIn(periodRange("week", date)));
  const marked = flags.flatMap(({ reason, date }) =>
    datesIn(periodRange(reason === "heavy_week" ? "week" : "day", date)),
  );

  return [...new Set([...flaggedWeeks, ...datesIn(recentDays)])]
    .filter((date) => date <= recentDays.to)
    .sort()
    .map((date) => ({ date, value: stepsByDate.get(date) ?? 0, isMarked: marked.includes(date) }));
}
