import { cityDateOf, type DaySteps, daysBetween, MAX_DAILY_STEPS, MAX_UPLOAD_AGE_DAYS } from "@machiayumi/contract";
import type { Database } from "../database/database.ts";
import { problem } from "../http/problem.ts";
import { flagIfWeekIsHeavy, flagOverDailyLimit } from "../review/flags.ts";
import { writeInOneStatement } from "../walkers/enrolment.ts";
import { raiseDay, type WalkerDay } from "./queries.ts";

/** Applies the rules for one uploaded day, and returns the day as it is now stored. */
export async function recordSteps(database: Database, day: WalkerDay, now: number): Promise<DaySteps> {
  const ageInDays = daysBetween(day.date, cityDateOf(now));
  if (ageInDays < 0) throw problem("future_date", "That day has not begun in the city.");
  if (ageInDays > MAX_UPLOAD_AGE_DAYS) {
    throw problem("date_too_old", `A day can be sent for up to ${MAX_UPLOAD_AGE_DAYS} days.`);
  }
  if (day.steps > MAX_DAILY_STEPS) {
    await flagOverDailyLimit(database, day, now);
    throw problem("too_many_steps", `A day can have up to ${MAX_DAILY_STEPS} steps.`);
  }

  const steps = await writeInOneStatement(database, day.walkerId, now, (connection) => raiseDay(connection, day));
  await flagIfWeekIsHeavy(database, day, now);
  return { date: day.date, steps };
}
