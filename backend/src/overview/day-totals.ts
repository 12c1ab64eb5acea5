import { addDays, type CityDate, type DateRange, datesIn } from "@machiayumi/contract";
import type { DayTotal } from "@machiayumi/contract/admin/overview";
import { sql } from "kysely";
import type { Database } from "../database/database.ts";
import { EXCLUDED_WALKER_IDS } from "../review/excluded.ts";
import "./tables.ts";

// A city's year is tens of millions of rows, and a running total would be one row that every upload waits for.
// So a finished day is counted once and stored, and jobs count it again for late uploads, deletions and exclusions.

export async function countDay(database: Database, date: CityDate): Promise<DayTotal> {
  const total = await database
    .selectFrom("dailySteps")
    .select([sql<number>`count(*)`.as("walkers"), sql<number>`coalesce(sum(steps), 0)`.as("steps")])
    .where("date", "=", date)
    .where("steps", ">", 0)
    .where("walkerId", "not in", EXCLUDED_WALKER_IDS)
    .executeTakeFirstOrThrow();
  return { date, ...total };
}

async function countAndStore(database: Database, date: CityDate): Promise<DayTotal> {
  const total = await countDay(database, date);
  await database
    .insertInto("dayTotals")
    .values(total)
    .onConflict((conflict) => conflict.column("date").doUpdateSet(total))
    .execute();
  return total;
}

export async function recountDaysBefore(database: Database, today: CityDate, dayCount: number): Promise<void> {
  for (const date of datesIn({ from: addDays(today, -dayCount), to: addDays(today, -1) })) {
    await countAndStore(database, date);
  }
}

/** The finished days of the range, oldest first. Half a day would drag the mean down. */
export async function listDayTotals(database: Database, range: DateRange, today: CityDate): Promise<DayTotal[]> {
  const stored = await database
    .selectFrom("dayTotals")
    .selectAll()
    .where((is) => is.between("date", range.from, range.to))
    .execute();
  const storedByDate = new Map(stored.map((total) => [total.date, total]));

  const totals = [];
  for (const date of datesIn(range).filter((each) => each < today)) {
    totals.push(storedByDate.get(date) ?? (await countAndStore(database, date)));
  }
  return totals;
}
