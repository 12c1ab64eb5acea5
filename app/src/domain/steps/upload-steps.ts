import { addDays, cityDateOf, MAX_UPLOAD_AGE_DAYS, type CityDate, type DaySteps } from "@machiayumi/contract";
import { putSteps } from "@/api/steps";
import { unlockReachedPhotos } from "@/domain/album/unlock";
import { sendProfileChanges } from "@/domain/profile/send-profile";
import type { Session } from "@/domain/session/session";
import type { Sql } from "@/services/database";
import { confirmDay, findDay, listWaitingDays, saveDay, type StoredDay } from "@/storage/daily-steps";
import { RefusedError } from "@/utils/errors";
import { withDaysLocked } from "./read-steps";

export const oldestSendableDate = (today: CityDate) => addDays(today, -MAX_UPLOAD_AGE_DAYS);

/** Leaves out the days that have become too old for the server to take. */
export function waitingDays(sql: Sql, today: CityDate): Promise<StoredDay[]> {
  return listWaitingDays(sql, oldestSendableDate(today));
}

/** Carries a count that is larger on the server, so that only steps walked from now on are added to it. */
async function adoptLargerCount(sql: Sql, { date, steps }: DaySteps, now: number): Promise<void> {
  const stored = await findDay(sql, date);
  if (!stored || stored.steps >= steps) return;
  const until = Math.max(now, stored.countedUntil);
  await saveDay(sql, { ...stored, steps, countedUntil: until, carriedSteps: steps, carriedUntil: until });
  await unlockReachedPhotos(sql, now);
}

async function uploadDay(session: Session, { date, steps, source }: StoredDay): Promise<void> {
  const onServer = await putSteps(session.api, date, { deviceId: session.deviceId, steps, source });
  await withDaysLocked(session, () =>
    session.db.transaction(async (sql) => {
      const now = session.clock.now();
      await adoptLargerCount(sql, onServer, now);
      await confirmDay(sql, onServer, now);
    }),
  );
}

export async function uploadWaitingDays(session: Session): Promise<void> {
  for (const day of await waitingDays(session.db, cityDateOf(session.clock.now()))) {
    // A backlog takes a while, and the walker may opt out during it.
    await sendProfileChanges(session);
    try {
      await uploadDay(session, day);
    } catch (error) {
      // A refused day stays queued, and does not hold up the others.
      if (!(error instanceof RefusedError)) throw error;
    }
  }
}
