import { DAY_MS, startOfCityDay, STEP_SOURCES, type CityDate, type StepSource } from "@machiayumi/contract";
import type { Session } from "@/domain/session/session";
import { logFailure } from "@/utils/errors";
import type { DayReading } from "./count-day";

/**
 * The step sources for one pass over some days. A source that fails is left alone for the rest of the pass, since a
 * failure means a locked phone or a used-up quota, never a refusal.
 */
export async function openSources(session: Session, now: number) {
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
      reach.set(source, Math.max(session.installedAt, await session[source].reachesBackTo(now)));
    } catch (error) {
      giveUp(source, error);
    }
  }

  async function stepsBetween(source: StepSource, since: number, until: number): Promise<number> {
    const from = Math.max(since, reach.get(source) ?? Infinity);
    try {
      return from < until ? await session[source].stepsBetween(from, until) : 0;
    } catch (error) {
      giveUp(source, error);
      return 0;
    }
  }

  /** Health when it has steps for the day, otherwise motion, otherwise null. */
  async function readDay(date: CityDate): Promise<DayReading | null> {
    const until = Math.min(now, startOfCityDay(date) + DAY_MS);
    for (const source of STEP_SOURCES) {
      const stepsSince = (since: number) => stepsBetween(source, since, until);
      const steps = await stepsSince(startOfCityDay(date));
      if (Math.round(steps) > 0) return { date, source, until, steps, stepsSince };
    }
    return null;
  }

  return { readDay, allAnswered: () => !anyFailed };
}

/** The source to name in Settings: the one that last counted if it is still allowed, otherwise the one that will. */
export function sourceInUse(latest: StepSource | null, allowed: Record<StepSource, boolean>): StepSource | null {
  if (latest && allowed[latest]) return latest;
  if (allowed.motion) return "motion";
  return allowed.health ? "health" : null;
}
