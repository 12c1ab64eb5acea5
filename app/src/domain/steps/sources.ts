import { DAY_MS, startOfCityDay, STEP_SOURCES, type CityDate, type StepSource } from "@machiayumi/contract";
import type { Session } from "@/domain/session/session";
import type { StoredDay } from "@/storage/daily-steps";
import { logFailure } from "@/utils/errors";
import { countDay } from "./count-day";
import { countingStart } from "./counting-start";

interface Count {
  source: StepSource;
  /** Null when the stored day stands. */
  day: StoredDay | null;
}

/**
 * The step sources for one pass over some days. A source that fails is left alone for the rest of the pass, since a
 * failure means a locked phone or a used-up quota, never a refusal.
 */
export async function openSources(session: Session, now: number) {
  const start = await countingStart(session, now);
  const reach = new Map<StepSource, number>();
  let anyFailed = false;

  function giveUp(source: StepSource, error: unknown) {
    logFailure(error);
    anyFailed = true;
    reach.delete(source);
  }

  for (const source of STEP_SOURCES) {
    try {
      if ((await session.permissions[source].check()) !== "granted") continue;
      reach.set(source, Math.max(start, await session[source].reachesBackTo(now)));
    } catch (error) {
      giveUp(source, error);
    }
  }

  async function countFrom(source: StepSource, date: CityDate, stored: StoredDay | null): Promise<Count | null> {
    const until = Math.min(now, startOfCityDay(date) + DAY_MS);
    async function stepsSince(since: number) {
      const from = Math.max(since, startOfCityDay(date), reach.get(source) ?? Infinity);
      return from < until ? session[source].stepsBetween(from, until) : 0;
    }

    const steps = await stepsSince(startOfCityDay(date));
    if (Math.round(steps) <= 0) return null;
    return { source, day: await countDay(stored, { date, source, until, steps, stepsSince }) };
  }

  /** From health when it has steps for the day, otherwise from motion, otherwise null. */
  async function count(date: CityDate, stored: StoredDay | null): Promise<Count | null> {
    for (const source of STEP_SOURCES) {
      try {
        const counted = await countFrom(source, date, stored);
        if (counted) return counted;
      } catch (error) {
        giveUp(source, error);
      }
    }
    return null;
  }

  return { count, allAnswered: () => !anyFailed };
}

/** The source to name in Settings: the one that last counted if it is still allowed, otherwise the one that will. */
export function sourceInUse(latest: StepSource | null, allowed: Record<StepSource, boolean>): StepSource | null {
  if (latest && allowed[latest]) return latest;
  if (allowed.motion) return "motion";
  return allowed.health ? "health" : null;
}
