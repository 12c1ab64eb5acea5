import type { DaySteps, StepSource } from "@machiayumi/contract";
import { sql } from "kysely";
import type { Database } from "../database/database.ts";
import "./tables.ts";

export interface WalkerDay extends DaySteps {
  walkerId: string;
  source: StepSource;
}

/** Keeps the larger of the stored and the given count, and returns it. Returns null for an unknown walker. */
export async function raiseDay(database: Database, { walkerId, date, steps, source }: WalkerDay) {
  const { rows } = await sql<{ kept: number | null }>`
    select raise_day(${walkerId}, ${date}, ${steps}, ${source}) as kept
  `.execute(database);
  return rows[0]?.kept ?? null;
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
