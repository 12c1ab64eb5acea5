import type { Milestone } from "@machiayumi/contract";
import type { UnlockedPhoto } from "@/storage/unlocked-photos";

/** The milestones still to reach, nearest first. */
export function lockedMilestones(milestones: Milestone[], unlocked: UnlockedPhoto[]): Milestone[] {
  const unlockedIds = new Set(unlocked.map(({ milestone }) => milestone.id));
  return milestones.filter(({ id }) => !unlockedIds.has(id)).sort((a, b) => a.thresholdSteps - b.thresholdSteps);
}
