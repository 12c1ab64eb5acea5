import { lockedMilestones } from "@/domain/album/locked-milestones";
import { useContent } from "@/hooks/content/use-content";
import { useAction } from "@/hooks/session/use-action";
import { useStored } from "@/hooks/session/use-stored";
import { totalSteps } from "@/storage/daily-steps";
import { listUnlockedPhotos, markCelebrated } from "@/storage/unlocked-photos";

export function useUnlockedPhotos() {
  return useStored("unlocked_photos", [], listUnlockedPhotos);
}

export function useAlbum() {
  const milestones = useContent("milestones");
  const unlocked = useUnlockedPhotos();
  const total = useStored("daily_steps", ["total"], totalSteps);
  if (!milestones || !unlocked || total === undefined) return undefined;

  const locked = lockedMilestones(milestones, unlocked);
  return { unlocked, locked, size: unlocked.length + locked.length, totalSteps: total };
}

export type Album = NonNullable<ReturnType<typeof useAlbum>>;

export function useMarkCelebrated() {
  return useAction(({ db }, milestoneIds: string[]) => markCelebrated(db, milestoneIds));
}
