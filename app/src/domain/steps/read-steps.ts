import {
  addDays,
  cityDateOf,
  datesIn,
  daysBetween,
  MAX_UPLOAD_AGE_DAYS,
  type CityDate,
  type StepSource,
} from "@machiayumi/contract";
import { unlockReachedPhotos } from "@/domain/album/unlock";
import type { Session } from "@/domain/session/session";
import { findDay, saveDay } from "@/storage/daily-steps";
import { storedValue } from "@/storage/stored-values";
import { logFailure } from "@/utils/errors";
import { createLock, oneAtATime } from "@/utils/one-at-a-time";
import { countingStart } from "./counting-start";
import { switchRecorder } from "./recorder";
import { openSources } from "./sources";

const ALWAYS_READ_DAYS = 7;

/** The day of the last read in which no source failed. */
export const lastFullRead = storedValue<CityDate | null>("lastFullRead", null);

/** A day is loaded, counted and saved in separate steps, so whatever changes counts takes its turn. */
export const withDaysLocked = createLock<Session>();

/** Resolves to whether every source answered. */
async function readDaysFrom(session: Session, from: CityDate, now: number): Promise<boolean> {
  const sources = await openSources(session, now);
  let latestSource: StepSource | undefined;

  for (const date of datesIn({ from, to: cityDateOf(now) })) {
    const counted = await sources.count(date, await findDay(session.db, date));
    latestSource = counted?.source;
    const day = counted?.day;
    if (!day) continue;
    await session.db.transaction(async (sql) => {
      await saveDay(sql, day);
      await unlockReachedPhotos(sql, now);
    });
  }

  await switchRecorder(session, { motionIsSource: latestSource !== "health" }).catch(logFailure);
  return sources.allAnswered();
}

async function firstUnreadDay(session: Session, now: number): Promise<CityDate> {
  const lastRead = await lastFullRead.get(session.db);
  // A read that is dated in the future was made by a wrong clock, and says nothing of what it covered.
  return lastRead && lastRead <= cityDateOf(now) ? lastRead : cityDateOf(await countingStart(session, now));
}

/**
 * Reads every day that may have been missed, and the last seven again, since a watch can deliver steps late. Resolves
 * to whether every source answered.
 */
export const readRecentDays = oneAtATime((session: Session) =>
  withDaysLocked(session, async () => {
    const now = session.clock.now();
    const today = cityDateOf(now);
    const daysBack = Math.max(ALWAYS_READ_DAYS - 1, daysBetween(await firstUnreadDay(session, now), today));

    const allAnswered = await readDaysFrom(session, addDays(today, -Math.min(daysBack, MAX_UPLOAD_AGE_DAYS)), now);
    if (allAnswered) await lastFullRead.set(session.db, today);
    return allAnswered;
  }),
);

/** The quick read behind the live count. Resolves to whether every source answered. */
export function readToday(session: Session): Promise<boolean> {
  return withDaysLocked(session, () => {
    const now = session.clock.now();
    return readDaysFrom(session, cityDateOf(now), now);
  });
}
