import { addDays, cityDateOf, MAX_UPLOAD_AGE_DAYS, type CityDate } from "@machiayumi/contract";
import { putSteps } from "@/api/steps";
import type { Session } from "@/domain/session/session";
import type { Sql } from "@/services/database";
import { confirmDay, listWaitingDays, type StoredDay } from "@/storage/daily-steps";
import { RefusedError } from "@/utils/errors";
import { adoptServerCount } from "./adopt-server-count";
import { withDaysLocked } from "./read-steps";

/** Leaves out the days that have become too old for the server to take. */
export function waitingDays(sql: Sql, today: CityDate): Promise<StoredDay[]> {
  return listWaitingDays(sql, addDays(today, -MAX_UPLOAD_AGE_DAYS));
}

async function uploadDay(session: Session, { date, steps, source }: StoredDay): Promise<void> {
  const onServer = await putSteps(session.api, date, { deviceId: session.deviceId, steps, source });
  await withDaysLocked(session, () =>
    session.db.transaction(async (sql) => {
      const now = session.clock.now();
      if (onServer.steps > steps) await adoptServerCount(sql, onServer, now);
      await confirmDay(sql, onServer, now);
    }),
  );
}

export async function uploadWaitingDays(session: Session): Promise<void> {
  for (const day of await waitingDays(session.db, cityDateOf(session.clock.now()))) {
    try {
      await uploadDay(session, day);
    } catch (error) {
      // A refused day stays queued, and does not hold up the others.
      if (!(error instanceof RefusedError)) throw error;
    }
  }
}
