import type { DaySteps, StepSource } from "@machiayumi/contract";
import { sql } from "kysely";
import { callFunction, type Database } from "../database/database.ts";
import "./tables.ts";

export interface WalkerDay extends DaySteps {
  walkerId: string;
  source: StepSource;
}

/** Keeps the larger of the stored and the given count, and returns it. Returns null for an unknown walker. */
export function raiseDay(database: Database, { walkerId, date, steps, source }: WalkerDay) {
  return callFunction(database, sql<number | null>`raise_day(${walkerId}, ${date}, ${steps}, ${source})`);
}
