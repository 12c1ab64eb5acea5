import type { Session } from "@/domain/session/session";
import { lastUploadAt } from "@/storage/daily-steps";
import { storedValue } from "@/storage/stored-values";
import { readWalker } from "@/storage/walker";

const correctedInstallTime = storedValue<number | null>("correctedInstallTime", null);

/** The instant from which steps are read. */
export async function countingStart({ db, installedAt }: Session, now: number): Promise<number> {
  // After a reinstall, the server's counts are added to what is read meanwhile, so the two must not overlap.
  const { restored, createdAt } = await readWalker(db);
  if (!restored) return createdAt;

  // Either the clock was ahead at install or it is behind now. A day that the server has accepted rules out the first.
  const start = (await correctedInstallTime.get(db)) ?? installedAt;
  if (start <= now || (await lastUploadAt(db)) !== null) return start;
  await correctedInstallTime.set(db, now);
  return now;
}
