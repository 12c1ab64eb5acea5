import { cityDateOf, instantOfCityDateTime, MAX_UPLOAD_AGE_DAYS } from "@machiayumi/contract";
import { recurringJob } from "../jobs/job.ts";
import { recountDaysBefore } from "./day-totals.ts";

const RECENT_DAYS = 14;
const QUIET_HOUR_UTC = new Date(instantOfCityDateTime("2000-01-01T03:00")).getUTCHours();

function recountJob(name: string, cron: string, dayCount: number) {
  return recurringJob(name, cron, ({ database, clock }) =>
    recountDaysBefore(database, cityDateOf(clock.now()), dayCount),
  );
}

export const recountRecentDays = recountJob("recount-recent-days", "5 * * * *", RECENT_DAYS);

/** Reaches every day that an upload could have changed since the night before. */
export const recountOpenDays = recountJob("recount-open-days", `35 ${QUIET_HOUR_UTC} * * *`, MAX_UPLOAD_AGE_DAYS + 1);
