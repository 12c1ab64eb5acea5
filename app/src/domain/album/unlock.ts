import type { Sql } from "@/services/database";
import { listContent } from "@/storage/content";
import { dateTotalReached, totalSteps } from "@/storage/daily-steps";
import { addUnlockedPhoto, listUnlockedPhotos, refreshUnlockedPhotos } from "@/storage/unlocked-photos";
import { lockedMilestones } from "./locked-milestones";

/** Runs in the transaction that changed the steps or the milestones, so an unlock is never missed. */
export async function unlockReachedPhotos(sql: Sql, now: number): Promise<void> {
  await refreshUnlockedPhotos(sql);
  const total = await totalSteps(sql);
  const locked = lockedMilestones(await listContent(sql, "milestones"), await listUnlockedPhotos(sql));

  for (const milestone of locked.filter(({ thresholdSteps }) => thresholdSteps <= total)) {
    const reachedOn = await dateTotalReached(sql, milestone.thresholdSteps);
    if (reachedOn) await addUnlockedPhoto(sql, milestone, reachedOn, now);
  }
}
