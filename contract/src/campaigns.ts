import { z } from "zod";
import { addDays, type CityDate, cityDateOf, type DateRange } from "./calendar.ts";
import { type Campaign, contentIdSchema, type Spot } from "./content.ts";
import { haversineM, latitudeSchema, longitudeSchema } from "./geo.ts";
import { CHECKIN_ACCURACY_M, CHECKIN_RADIUS_M, ENTRY_GRACE_DAYS } from "./limits.ts";

const checkinSchema = z.object({ spotId: contentIdSchema, at: z.iso.datetime() });
export type Checkin = z.infer<typeof checkinSchema>;

export const campaignProgressSchema = z.object({
  campaignId: contentIdSchema,
  /** Oldest first. */
  checkins: z.array(checkinSchema),
  entered: z.boolean(),
  /** Present once entered, as "1234-5678". */
  receipt: z.string().optional(),
});
export type CampaignProgress = z.infer<typeof campaignProgressSchema>;

export const checkinRequestSchema = z.object({
  spotId: contentIdSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: z.number().nonnegative(),
});
export type CheckinRequest = z.infer<typeof checkinRequestSchema>;

export const entryRequestSchema = z.object({ fields: z.record(z.string(), z.string()), consent: z.literal(true) });
export type EntryRequest = z.infer<typeof entryRequestSchema>;

type CampaignDates = Pick<Campaign, "startsAt" | "endsAt">;

/** In `entryOnly`, steps and stamps no longer count, but whoever has met the conditions can still enter. */
export type CampaignPhase = "upcoming" | "running" | "entryOnly" | "closed";

export function campaignPeriod({ startsAt, endsAt }: CampaignDates): DateRange {
  return { from: startsAt, to: endsAt };
}

/** The last day on which a walker can enter. */
export function entryDeadline({ endsAt }: CampaignDates): CityDate {
  return addDays(endsAt, ENTRY_GRACE_DAYS);
}

export function campaignPhase(campaign: CampaignDates, date: CityDate): CampaignPhase {
  if (date < campaign.startsAt) return "upcoming";
  if (date <= campaign.endsAt) return "running";
  return date <= entryDeadline(campaign) ? "entryOnly" : "closed";
}

/** The check-in that counts as the spot's stamp. Staff can move a campaign's dates, so not every stored one does. */
export function stampOf(campaign: CampaignDates, checkins: Checkin[], spotId: string): Checkin | undefined {
  const isInPeriod = ({ at }: Checkin) => campaignPhase(campaign, cityDateOf(Date.parse(at))) === "running";
  return checkins.find((checkin) => checkin.spotId === spotId && isInPeriod(checkin));
}

/** What a walker has done towards a campaign. */
interface CampaignEffort {
  /** Within the campaign's period. */
  steps: number;
  checkins: Checkin[];
}

export function campaignConditions(campaign: Campaign, { steps, checkins }: CampaignEffort) {
  const stepsLeft = Math.max(0, (campaign.requiredSteps ?? 0) - steps);
  const stampsLeft = campaign.requiredCheckins.filter((spotId) => !stampOf(campaign, checkins, spotId)).length;
  return { stepsLeft, stampsLeft, areMet: stepsLeft === 0 && stampsLeft === 0 };
}

/** Why nobody can check in on `today`, wherever they are, or null. */
export function checkinDateRefusal(campaign: CampaignDates, today: CityDate) {
  const phase = campaignPhase(campaign, today);
  if (phase === "running") return null;
  return phase === "upcoming" ? "campaign_not_started" : "campaign_ended";
}

/** Why the position does not prove a visit to one of the campaign's spots, or null. */
export function checkinPlaceRefusal(campaign: Campaign, spot: Spot | null, position: Omit<CheckinRequest, "spotId">) {
  if (!spot || !campaign.requiredCheckins.includes(spot.id)) return "spot_not_in_campaign";
  if (position.accuracyM > CHECKIN_ACCURACY_M) return "position_too_rough";
  return haversineM(position, spot) > CHECKIN_RADIUS_M ? "too_far" : null;
}

/** Why the walker cannot enter on `today`, or null. */
export function entryRefusal(campaign: Campaign, effort: CampaignEffort, today: CityDate) {
  const phase = campaignPhase(campaign, today);
  if (phase === "upcoming") return "campaign_not_started";
  if (phase === "closed") return "entry_closed";
  return campaignConditions(campaign, effort).areMet ? null : "conditions_not_met";
}
