import type { CampaignProgress, DeviceRecord } from "@machiayumi/contract";
import { getDeviceRecord } from "@/api/device";
import type { Session } from "@/domain/session/session";
import { replaceAllProgress, saveProgress } from "@/storage/campaigns";
import { createLock } from "@/utils/one-at-a-time";

// Calls that bring progress take turns, so that a slow, older reply never wipes out a new stamp.
const inTurn = createLock<Session>();

export function progressIn(all: CampaignProgress[], campaignId: string): CampaignProgress {
  return all.find((progress) => progress.campaignId === campaignId) ?? { campaignId, checkins: [], entered: false };
}

/** Makes a call that changes the walker's progress, and caches its reply. */
export function advanceProgress(session: Session, call: () => Promise<CampaignProgress>): Promise<CampaignProgress> {
  return inTurn(session, async () => {
    const progress = await call();
    await saveProgress(session.db, progress);
    return progress;
  });
}

/** This is how a stamp or an entry whose reply was lost reaches the phone. Resolves to the record that it came in. */
export function refreshProgress(session: Session): Promise<DeviceRecord | null> {
  return inTurn(session, async () => {
    const record = await getDeviceRecord(session.api);
    await session.db.transaction((sql) => replaceAllProgress(sql, record?.campaigns ?? []));
    return record;
  });
}
