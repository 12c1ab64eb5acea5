import { postCheckin } from "@/api/campaigns";
import { refreshProgress } from "@/domain/campaigns/progress";
import type { Session } from "@/domain/session/session";
import { findContent } from "@/storage/content";

const HERITAGE_RALLY = "c1";
const STAMPS = 3;

/** The first three stamps of the sample town's rally, from the real server. Needs the content to have been synced. */
export async function collectSeasonedStamps(session: Session): Promise<void> {
  const rally = await findContent(session.db, "campaigns", HERITAGE_RALLY);
  for (const spotId of rally?.requiredCheckins.slice(0, STAMPS) ?? []) {
    const spot = await findContent(session.db, "spots", spotId);
    if (spot) await postCheckin(session.api, HERITAGE_RALLY, { spotId, lat: spot.lat, lng: spot.lng, accuracyM: 8 });
  }
  await refreshProgress(session);
}
