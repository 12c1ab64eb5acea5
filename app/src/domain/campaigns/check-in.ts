import {
  checkinDateRefusal,
  checkinPlaceRefusal,
  cityDateOf,
  nearestFirst,
  stampOf,
  type Campaign,
  type Checkin,
  type Spot,
} from "@machiayumi/contract";
import { postCheckin } from "@/api/campaigns";
import { syncContent } from "@/domain/content/sync-content";
import { requestLocation, type LocationObstacle } from "@/domain/position/obstacle";
import { waitForFix } from "@/domain/position/wait-for-fix";
import type { Session } from "@/domain/session/session";
import type { Fix } from "@/services/location";
import { listProgress } from "@/storage/campaigns";
import { findContent } from "@/storage/content";
import { isRefusal } from "@/utils/errors";
import { advanceProgress, progressIn } from "./progress";

type LocationRefusal = `location_${LocationObstacle}`;
type CampaignRefusal = "campaign_not_started" | "campaign_ended" | "needs_no_stamps" | "spot_not_in_campaign";

export interface StampOutcome {
  kind: "stamp";
  campaign: Campaign;
  spot: Spot;
  checkin: Checkin;
  /** False when the walker had this stamp already. */
  isNew: boolean;
}

export type CheckinRefusal =
  | { kind: "too_far"; campaign: Campaign; spot: Spot; distanceM: number }
  | { kind: CampaignRefusal; campaign: Campaign }
  | { kind: LocationRefusal | "position_too_rough" | "unknown_campaign" };

type CheckinOutcome = StampOutcome | CheckinRefusal;

// The server can still refuse: its clock may differ from the phone's, and staff may just have made a change.
const SERVER_REFUSALS = [
  "unknown_campaign",
  "campaign_not_started",
  "campaign_ended",
  "spot_not_in_campaign",
  "position_too_rough",
  "too_far",
] as const;

async function stampNearestSpot(session: Session, campaign: Campaign, fix: Fix): Promise<CheckinOutcome> {
  const { api, db } = session;
  const spots = await Promise.all(campaign.requiredCheckins.map((id) => findContent(db, "spots", id)));
  const published = spots.filter((spot) => spot !== null);
  const [nearest] = nearestFirst(published, fix);
  if (!nearest) return { kind: "spot_not_in_campaign", campaign };

  // Judged here first, so that the position leaves the phone only at one of the campaign's spots.
  const { place: spot, distanceM } = nearest;
  const refusal = checkinPlaceRefusal(campaign, spot, fix);
  if (refusal) return { kind: refusal, campaign, spot, distanceM };

  const before = progressIn(await listProgress(db), campaign.id);
  const request = { spotId: spot.id, lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM };
  try {
    const after = await advanceProgress(session, () => postCheckin(api, campaign.id, request));
    const checkin = after.checkins.find(({ spotId }) => spotId === spot.id);
    if (!checkin) throw new Error("The server accepted a check-in and gave no stamp.");
    return { kind: "stamp", campaign, spot, checkin, isNew: !stampOf(campaign, before.checkins, spot.id) };
  } catch (error) {
    const kind = SERVER_REFUSALS.find((code) => isRefusal(error, code));
    if (!kind) throw error;
    return { kind, campaign, spot, distanceM };
  }
}

/** A campaign's code names no spot, so the walker's position does. Rejects when the server is out of reach. */
export async function checkIn(session: Session, campaignId: string): Promise<CheckinOutcome> {
  // Nobody is turned away on the strength of an outdated copy of the campaign.
  await syncContent(session);
  const campaign = await findContent(session.db, "campaigns", campaignId);
  if (!campaign) return { kind: "unknown_campaign" };

  const wrongDate = checkinDateRefusal(campaign, cityDateOf(session.clock.now()));
  if (wrongDate) return { kind: wrongDate, campaign };
  if (campaign.requiredCheckins.length === 0) return { kind: "needs_no_stamps", campaign };

  const obstacle = await requestLocation(session);
  if (obstacle) return { kind: `location_${obstacle}` };
  const fix = await waitForFix(session);
  return fix ? stampNearestSpot(session, campaign, fix) : { kind: "position_too_rough" };
}
