import type { Sql } from "@/services/database";
import { listRunningTotals, totalSteps } from "@/storage/daily-steps";
import { addUnlockedPhoto, listMilestonesToUnlock } from "@/storage/unlocked-photos";

/** Runs in the transaction that changed the steps or the milestones, so an unlock is never missed. */
export async function unlockReachedPhotos(sql: Sql, now: number): Promise<void> {
  const reached = await listMilestonesToUnlock(sql, await totalSteps(sql));
  if (reached.length === 0) return;

  const totals = await listRunningTotals(sql);
  for (const milestone of reached) {
    const reachedOn = totals.find(({ total }) => total >= milestone.thresholdSteps)?.date;
    if (reachedOn) await addUnlockedPhoto(sql, milestone, reachedOn, now);
  }
}
