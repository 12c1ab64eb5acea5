import { MAX_DAILY_STEPS, type CityDate, type DateRange, type DaySteps, type StepSource } from "@machiayumi/contract";
import type { Sql } from "@/services/database";

export interface StoredDay extends DaySteps {
  source: StepSource;
  /** `steps` holds nothing walked after this instant. */
  countedUntil: number;
  /** What the day already had, up to `carriedUntil`, when `source` took over. */
  carriedSteps: number;
  carriedUntil: number;
}

const DAY = `date, steps, source, counted_until AS countedUntil,
  carried_steps AS carriedSteps, carried_until AS carriedUntil`;

export async function findDay(sql: Sql, date: CityDate): Promise<StoredDay | null> {
  const [day] = await sql.read<StoredDay>(`SELECT ${DAY} FROM daily_steps WHERE date = ?`, [date]);
  return day ?? null;
}

export function listDays(sql: Sql, { from, to }: DateRange): Promise<DaySteps[]> {
  return sql.read("SELECT date, steps FROM daily_steps WHERE date BETWEEN ? AND ? ORDER BY date", [from, to]);
}

export async function saveDay(sql: Sql, day: StoredDay): Promise<void> {
  await sql.write(
    "daily_steps",
    `INSERT INTO daily_steps (date, steps, source, counted_until, carried_steps, carried_until)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET steps = excluded.steps, source = excluded.source, counted_until = excluded.counted_until,
       carried_steps = excluded.carried_steps, carried_until = excluded.carried_until`,
    [day.date, day.steps, day.source, day.countedUntil, day.carriedSteps, day.carriedUntil],
  );
}

export async function totalSteps(sql: Sql): Promise<number> {
  const [total] = await sql.read<{ steps: number }>("SELECT steps FROM step_total");
  return total?.steps ?? 0;
}

/** The steps that the city will count once every waiting day has been sent. */
export async function acceptedStepsIn(sql: Sql, { from, to }: DateRange): Promise<number> {
  const [total] = await sql.read<{ steps: number | null }>(
    "SELECT sum(iif(steps > ?, server_steps, steps)) AS steps FROM daily_steps WHERE date BETWEEN ? AND ?",
    [MAX_DAILY_STEPS, from, to],
  );
  return total?.steps ?? 0;
}

export async function dateTotalReached(sql: Sql, steps: number): Promise<CityDate | null> {
  const [first] = await sql.read<{ date: CityDate | null }>(
    `SELECT min(date) AS date FROM (SELECT date, sum(steps) OVER (ORDER BY date) AS total FROM daily_steps)
     WHERE total >= ?`,
    [steps],
  );
  return first?.date ?? null;
}

export async function latestSource(sql: Sql): Promise<StepSource | null> {
  const [day] = await sql.read<{ source: StepSource }>("SELECT source FROM daily_steps ORDER BY date DESC LIMIT 1");
  return day?.source ?? null;
}

/** A day waits for as long as its count differs from the one that the server last confirmed. */
export function listWaitingDays(sql: Sql, oldest: CityDate): Promise<StoredDay[]> {
  return sql.read(`SELECT ${DAY} FROM daily_steps WHERE steps <> server_steps AND date >= ? ORDER BY date`, [oldest]);
}

export async function confirmDay(sql: Sql, { date, steps }: DaySteps, uploadedAt: number | null): Promise<void> {
  await sql.write("daily_steps", "UPDATE daily_steps SET server_steps = ?, uploaded_at = ? WHERE date = ?", [
    steps,
    uploadedAt,
    date,
  ]);
}

export async function forgetConfirmations(sql: Sql): Promise<void> {
  await sql.write("daily_steps", "UPDATE daily_steps SET server_steps = 0");
}

export async function lastUploadAt(sql: Sql): Promise<number | null> {
  const [last] = await sql.read<{ at: number | null }>("SELECT max(uploaded_at) AS at FROM daily_steps");
  return last?.at ?? null;
}
