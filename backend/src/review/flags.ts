import { periodRange } from "@machiayumi/contract";
import { sql } from "kysely";
import type { Database } from "../database/database.ts";
import type { WalkerDay } from "../steps/queries.ts";
import { writeAsWalker } from "../walkers/enrolment.ts";
import type { ReviewFlag } from "./tables.ts";

// A flag only asks staff to look. Some people really do walk this far, so nobody is excluded automatically.
const HEAVY_DAY_STEPS = 50_000;
const HEAVY_DAYS_IN_A_WEEK = 3;

/** Phones send a day again and again. That adds no second flag, and does not reopen a dismissed one. */
async function raiseFlag(database: Database, walkerId: string, flag: ReviewFlag, now: number): Promise<void> {
  await writeAsWalker(database, walkerId, now, (transaction) =>
    transaction
      .insertInto("reviewFlags")
      .values({ ...flag, walkerId, raisedAt: new Date(now) })
      .onConflict((conflict) =>
        conflict
          .columns(["walkerId", "reason", "date"])
          .doUpdateSet({ steps: sql`greatest(review_flags.steps, excluded.steps)` }),
      )
      .execute(),
  );
}

export function flagOverDailyLimit(database: Database, { walkerId, date, steps }: WalkerDay, now: number) {
  return raiseFlag(database, walkerId, { reason: "over_daily_limit", date, steps }, now);
}

/** Call after the day is committed, so that the last of several racing uploads sees them all. */
export async function flagIfWeekIsHeavy(database: Database, { walkerId, date, steps }: WalkerDay, now: number) {
  if (steps <= HEAVY_DAY_STEPS) return;

  const week = periodRange("week", date);
  const heavyDays = await database
    .selectFrom("dailySteps")
    .select("steps")
    .where("walkerId", "=", walkerId)
    .where((is) => is.between("date", week.from, week.to))
    .where("steps", ">", HEAVY_DAY_STEPS)
    .execute();
  if (heavyDays.length < HEAVY_DAYS_IN_A_WEEK) return;

  const highest = Math.max(...heavyDays.map((day) => day.steps));
  await raiseFlag(database, walkerId, { reason: "heavy_week", date: week.from, steps: highest }, now);
}
