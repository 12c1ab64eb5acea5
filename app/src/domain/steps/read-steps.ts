import { addDays, cityDateOf, datesIn, daysBetween, MAX_UPLOAD_AGE_DAYS, type CityDate } from "@machiayumi/contract";
import { unlockReachedPhotos } from "@/domain/album/unlock";
import type { Session } from "@/domain/session/session";
import { findDay, saveDay } from "@/storage/daily-steps";
import { storedValue } from "@/storage/stored-values";
import { logFailure } from "@/utils/errors";
import { createQueue, oneAtATime, perOwner } from "@/utils/one-at-a-time";
import { countDay, type DayReading } from "./count-day";
import { switchRecorder } from "./recorder";
import { openSources } from "./sources";

const ALWAYS_READ_DAYS = 7;

/** The day of the last read in which no source failed. */
export const lastFullRead = storedValue<CityDate | null>("lastFullRead", null);

const queueOf = perOwner(createQueue);

/** A day is loaded, counted and saved in separate steps, so whatever changes counts takes its turn. */
export function withDaysLocked<Result>(session: Session, work: () => Promise<Result>): Promise<Result> {
  return queueOf(session)(work);
}

/** Resolves to whether every source answered. */
async function readDaysFrom(session: Session, from: CityDate, now: number): Promise<boolean> {
  const sources = await openSources(session, now);
  let latestReading: DayReading | null = null;

  for (const date of datesIn({ from, to: cityDateOf(now) })) {
    latestReading = await sources.readDay(date);
    const day = latestReading && (await countDay(await findDay(session.db, date), latestReading));
    if (!day) continue;
    await session.db.transaction(async (sql) => {
      await saveDay(sql, day);
      await unlockReachedPhotos(sql, now);
    });
  }

  await switchRecorder(session, { motionIsSource: latestReading?.source !== "health" }).catch(logFailure);
  return sources.allAnswered();
}

/** Reads every day that may have been missed, and the last seven again, since a watch can deliver steps late. */
export const readRecentDays = oneAtATime((session: Session) =>
  withDaysLocked(session, async () => {
    const now = session.clock.now();
    const today = cityDateOf(now);
    const firstUnread = (await lastFullRead.get(session.db)) ?? cityDateOf(session.installedAt);
    const daysBack = Math.max(ALWAYS_READ_DAYS - 1, daysBetween(firstUnread, today));

    const from = addDays(today, -Math.min(daysBack, MAX_UPLOAD_AGE_DAYS));
    if (await readDaysFrom(session, from, now)) await lastFullRead.set(session.db, today);
  }),
);

/** The quick read behind the live count. Resolves to whether every source answered. */
export function readDaysSince(session: Session, date: CityDate): Promise<boolean> {
  return withDaysLocked(session, () => readDaysFrom(session, date, session.clock.now()));
}
