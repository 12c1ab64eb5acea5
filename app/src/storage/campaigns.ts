import type { CampaignProgress } from "@machiayumi/contract";
import type { Sql } from "@/services/database";

/** What the server last reported. An entry's details are never stored on the phone. */
export async function listProgress(sql: Sql): Promise<CampaignProgress[]> {
  const rows = await sql.read<{ progress: string }>("SELECT progress FROM campaign_progress ORDER BY campaign_id");
  return rows.map(({ progress }) => JSON.parse(progress) as CampaignProgress);
}

export async function saveProgress(sql: Sql, progress: CampaignProgress): Promise<void> {
  await sql.write("campaign_progress", "REPLACE INTO campaign_progress (campaign_id, progress) VALUES (?, ?)", [
    progress.campaignId,
    JSON.stringify(progress),
  ]);
}

export async function replaceAllProgress(sql: Sql, all: CampaignProgress[]): Promise<void> {
  await sql.write("campaign_progress", "DELETE FROM campaign_progress");
  for (const progress of all) await saveProgress(sql, progress);
}
