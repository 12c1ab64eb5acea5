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

/** Adds what the server held at a reinstall to what has been counted since. */
export async function addRestoredDays(sql: Sql, days: DaySteps[], reinstalledAt: number): Promise<void> {
  await sql.write(
    "daily_steps",
    `INSERT INTO daily_steps (date, steps, carried_steps, server_steps, source, counted_until, carried_until)
     SELECT value ->> 'date', value ->> 'steps', value ->> 'steps', value ->> 'steps', 'motion', ?, ?
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET steps = steps + excluded.steps, carried_steps = carried_steps + excluded.steps,
       server_steps = excluded.steps, carried_until = max(carried_until, excluded.carried_until)`,
    [reinstalledAt, reinstalledAt, JSON.stringify(days)],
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

/** Each day with the sum of all steps up to its end, oldest first. */
export function listRunningTotals(sql: Sql): Promise<{ date: CityDate; total: number }[]> {
  return sql.read("SELECT date, sum(steps) OVER (ORDER BY date) AS total FROM daily_steps ORDER BY date");
}

export async function latestSource(sql: Sql): Promise<StepSource | null> {
  const [day] = await sql.read<{ source: StepSource }>("SELECT source FROM daily_steps ORDER BY date DESC LIMIT 1");
  return day?.source ?? null;
}

/** A day waits for as long as its count differs from the one that the server last confirmed. Newest first. */
export function listWaitingDays(sql: Sql, oldest: CityDate): Promise<StoredDay[]> {
  return sql.read(`SELECT ${DAY} FROM daily_steps WHERE steps <> server_steps AND date >= ? ORDER BY date DESC`, [
    oldest,
  ]);
}

export async function confirmDay(sql: Sql, { date, steps }: DaySteps, uploadedAt: number): Promise<void> {
  await sql.write("daily_steps", "UPDATE daily_steps SET server_steps = ?, uploaded_at = ? WHERE date = ?", [
    steps,
    uploadedAt,
    date,
  ]);
}

/** Makes each day wait again of which the server now holds less than it once confirmed. */
export async function lowerConfirmations(sql: Sql, onServer: DaySteps[], oldest: CityDate): Promise<void> {
  const held = new Map(onServer.map(({ date, steps }) => [date, steps]));
  const confirmed = await sql.read<DaySteps>("SELECT date, server_steps AS steps FROM daily_steps WHERE date >= ?", [
    oldest,
  ]);
  for (const { date, steps } of confirmed) {
    const heldSteps = held.get(date) ?? 0;
    if (heldSteps >= steps) continue;
    await sql.write("daily_steps", "UPDATE daily_steps SET server_steps = ? WHERE date = ?", [heldSteps, date]);
  }
}

export async function forgetConfirmations(sql: Sql): Promise<void> {
  await sql.write("daily_steps", "UPDATE daily_steps SET server_steps = 0");
}

export async function lastUploadAt(sql: Sql): Promise<number | null> {
  const [last] = await sql.read<{ at: number | null }>("SELECT max(uploaded_at) AS at FROM daily_steps");
  return last?.at ?? null;
}
