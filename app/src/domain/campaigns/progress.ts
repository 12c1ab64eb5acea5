import type { CampaignProgress } from "@machiayumi/contract";
import { getDeviceRecord } from "@/api/device";
import { syncContent } from "@/domain/content/sync-content";
import type { Session } from "@/domain/session/session";
import { replaceAllProgress, saveProgress } from "@/storage/campaigns";
import { createQueue, perOwner } from "@/utils/one-at-a-time";

// Calls that bring progress take turns, so that a slow, older reply never wipes out a new stamp.
const queueOf = perOwner(createQueue);

export function progressIn(all: CampaignProgress[], campaignId: string): CampaignProgress {
  return all.find((progress) => progress.campaignId === campaignId) ?? { campaignId, checkins: [], entered: false };
}

/** Makes a call that changes the walker's progress, and caches its reply. */
export function advanceProgress(session: Session, call: () => Promise<CampaignProgress>): Promise<CampaignProgress> {
  return queueOf(session)(async () => {
    const progress = await call();
    await saveProgress(session.db, progress);
    return progress;
  });
}

/** This is how a stamp or an entry whose reply was lost reaches the phone. */
export function refreshProgress(session: Session): Promise<void> {
  return queueOf(session)(async () => {
    const record = await getDeviceRecord(session.api);
    await session.db.transaction((sql) => replaceAllProgress(sql, record?.campaigns ?? []));
  });
}

export async function refreshCampaigns(session: Session): Promise<void> {
  await Promise.all([syncContent(session), refreshProgress(session)]);
}
