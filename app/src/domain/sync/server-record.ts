import { cityDateOf, type CityDate } from "@machiayumi/contract";
import { refreshProgress } from "@/domain/campaigns/progress";
import type { Session } from "@/domain/session/session";
import { oldestSendableDate } from "@/domain/steps/upload-steps";
import { lowerConfirmations } from "@/storage/daily-steps";
import { storedValue } from "@/storage/stored-values";

const recordCheckedOn = storedValue<CityDate | null>("recordCheckedOn", null);

/** Once a day, from the day after install. */
export async function isRecordCheckDue({ db, clock, installedAt }: Session): Promise<boolean> {
  const checkedOn = (await recordCheckedOn.get(db)) ?? cityDateOf(installedAt);
  return checkedOn !== cityDateOf(clock.now());
}

/** Takes over the server's stamps, and queues again the days that it has lost, as in a restore from a backup. */
export async function checkServerRecord(session: Session): Promise<void> {
  const record = await refreshProgress(session);
  const today = cityDateOf(session.clock.now());
  await session.db.transaction(async (sql) => {
    await lowerConfirmations(sql, record?.days ?? [], oldestSendableDate(today));
    await recordCheckedOn.set(sql, today);
  });
}
