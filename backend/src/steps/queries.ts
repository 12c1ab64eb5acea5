import type { DateRange, DaySteps, StepSource } from "@machiayumi/contract";
import { sql } from "kysely";
import type { Database } from "../database/database.ts";
import "./tables.ts";

export interface WalkerDay extends DaySteps {
  walkerId: string;
  source: StepSource;
}

/**
 * Keeps the larger of the stored and the given count, and returns it. Returns undefined for an unknown walker.
 * Locking the walker's row first makes an upload and a deletion take turns.
 */
export async function raiseDay(database: Database, { walkerId, date, steps, source }: WalkerDay) {
  const { rows } = await sql<DaySteps>`
    insert into daily_steps as stored (walker_id, date, steps, source)
    select id, ${date}, ${steps}, ${source} from walkers where id = ${walkerId} for key share
    on conflict (walker_id, date) do update
      set steps = greatest(stored.steps, excluded.steps),
          source = case when excluded.steps > stored.steps then excluded.source else stored.source end
    returning date, steps
  `.execute(database);
  return rows[0];
}

/** Oldest first. */
export function listDays(database: Database, walkerId: string): Promise<DaySteps[]> {
  return database
    .selectFrom("dailySteps")
    .select(["date", "steps"])
    .where("walkerId", "=", walkerId)
    .orderBy("date")
    .execute();
}

export async function sumSteps(database: Database, walkerId: string, { from, to }: DateRange): Promise<number> {
  const { total } = await database
    .selectFrom("dailySteps")
    .select(({ fn }) => fn.sum<number | null>("steps").as("total"))
    .where("walkerId", "=", walkerId)
    .where((is) => is.between("date", from, to))
    .executeTakeFirstOrThrow();
  return total ?? 0;
}
