import { MAX_DAILY_STEPS, type CityDate, type StepSource } from "@machiayumi/contract";
import type { StoredDay } from "@/storage/daily-steps";

/** One source's view of one day, up to `until`. */
interface DayReading {
  date: CityDate;
  source: StepSource;
  until: number;
  steps: number;
  stepsSince: (instant: number) => Promise<number>;
}

type Carry = Pick<StoredDay, "carriedSteps" | "carriedUntil">;

const NO_CARRY: Carry = { carriedSteps: 0, carriedUntil: 0 };

/** The source's whole day, or the carried steps plus the source's from then on. Neither counts any stretch twice. */
async function countWith({ carriedSteps, carriedUntil }: Carry, reading: DayReading): Promise<StoredDay> {
  const continued = carriedSteps === 0 ? 0 : carriedSteps + (await reading.stepsSince(carriedUntil));
  const steps = Math.round(Math.max(reading.steps, continued));
  return { date: reading.date, steps, source: reading.source, countedUntil: reading.until, carriedSteps, carriedUntil };
}

/** What to store for a day after a reading, or null when the stored day stands. */
export async function countDay(stored: StoredDay | null, reading: DayReading): Promise<StoredDay | null> {
  if (!stored) return countWith(NO_CARRY, reading);

  const replacesImpossibleCount = stored.steps > MAX_DAILY_STEPS && Math.round(reading.steps) <= MAX_DAILY_STEPS;
  if (replacesImpossibleCount) return countWith(NO_CARRY, reading);

  const allSoFar = { carriedSteps: stored.steps, carriedUntil: stored.countedUntil };
  const changesSource = reading.source !== stored.source;
  let day = await countWith(changesSource ? allSoFar : stored, reading);

  const sensorLostItsHistory = reading.source === "motion" && day.steps < stored.steps;
  if (sensorLostItsHistory) day = await countWith(allSoFar, reading);

  const healthTakesOver = changesSource && reading.source === "health";
  if (day.steps <= stored.steps && !healthTakesOver) return null;
  // A clock that was put back must not open a counted stretch to the next source.
  return { ...day, countedUntil: Math.max(day.countedUntil, stored.countedUntil) };
}
