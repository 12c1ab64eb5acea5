import type { CityDate, Milestone } from "@machiayumi/contract";
import type { Sql } from "@/services/database";

export interface UnlockedPhoto {
  /** A copy, so that the photo outlives the milestone's withdrawal. */
  milestone: Milestone;
  reachedOn: CityDate;
  celebrated: boolean;
}

export async function listUnlockedPhotos(sql: Sql): Promise<UnlockedPhoto[]> {
  const rows = await sql.read<{ milestone: string; reachedOn: CityDate; celebrated: number }>(
    `SELECT milestone, reached_on AS reachedOn, celebrated FROM unlocked_photos
     ORDER BY reached_on, milestone ->> 'thresholdSteps'`,
  );
  return rows.map(({ milestone, reachedOn, celebrated }) => ({
    milestone: JSON.parse(milestone) as Milestone,
    reachedOn,
    celebrated: celebrated === 1,
  }));
}

export async function listMilestonesToUnlock(sql: Sql, totalSteps: number): Promise<Milestone[]> {
  const rows = await sql.read<{ item: string }>(
    `SELECT item FROM content WHERE kind = 'milestones' AND id NOT IN (SELECT milestone_id FROM unlocked_photos)
     AND item ->> 'thresholdSteps' <= ?`,
    [totalSteps],
  );
  return rows.map(({ item }) => JSON.parse(item) as Milestone);
}

export async function addUnlockedPhoto(sql: Sql, milestone: Milestone, reachedOn: CityDate, now: number) {
  await sql.write(
    "unlocked_photos",
    "INSERT INTO unlocked_photos (milestone_id, milestone, reached_on, unlocked_at) VALUES (?, ?, ?, ?)",
    [milestone.id, JSON.stringify(milestone), reachedOn, now],
  );
}

/** Takes over the city's later corrections to a title, caption or picture. */
export async function refreshUnlockedPhotos(sql: Sql): Promise<void> {
  await sql.write(
    "unlocked_photos",
    `UPDATE unlocked_photos SET milestone = item FROM content
     WHERE kind = 'milestones' AND id = milestone_id AND item <> milestone`,
  );
}

export async function markCelebrated(sql: Sql, milestoneIds: string[]): Promise<void> {
  await sql.write(
    "unlocked_photos",
    "UPDATE unlocked_photos SET celebrated = 1 WHERE milestone_id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(milestoneIds)],
  );
}
