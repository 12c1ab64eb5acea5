import type { DaySteps } from "@machiayumi/contract";
import type { Sql } from "@/services/database";
import { findDay, saveDay } from "@/storage/daily-steps";

/** Carries the server's count for a day, so that only steps walked after `until` are added to it. */
export async function adoptServerCount(sql: Sql, { date, steps }: DaySteps, until: number): Promise<void> {
  const stored = await findDay(sql, date);
  const adopted = { date, steps, source: stored?.source ?? "motion", countedUntil: until };
  const larger = stored && stored.steps > steps ? stored : adopted;
  await saveDay(sql, { ...larger, carriedSteps: steps, carriedUntil: until });
}
