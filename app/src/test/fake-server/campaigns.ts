import {
  campaignPhase,
  checkinDateRefusal,
  checkinPlaceRefusal,
  checkinRequestSchema,
  cityDateOf,
  entryRefusal,
  entryRequestSchema,
  readEntryFields,
  stampOf,
  type CampaignProgress,
} from "@machiayumi/contract";
import { progressIn } from "@/domain/campaigns/progress";
import type { Clock } from "@/services/clock";
import type { FakeContent } from "./content";
import { ok, refusal, type Handler } from "./transport";
import type { FakeWalker, FakeWalkers } from "./walkers";

function keep(walker: FakeWalker, progress: CampaignProgress) {
  walker.campaigns = [...walker.campaigns.filter(({ campaignId }) => campaignId !== progress.campaignId), progress];
  return ok(progress);
}

export function createFakeCampaigns({ enrol }: FakeWalkers, { find }: FakeContent, clock: Clock) {
  /** The fields of each accepted entry. */
  const entries: Record<string, string>[] = [];

  const handlers: Record<string, Handler> = {
    "POST /campaigns/:id/checkins": ({ deviceId, id, body }) => {
      const { spotId, ...position } = checkinRequestSchema.parse(body);
      const campaign = find("campaigns", id);
      if (!campaign) return refusal("unknown_campaign");
      const code =
        checkinDateRefusal(campaign, cityDateOf(clock.now())) ??
        checkinPlaceRefusal(campaign, find("spots", spotId) ?? null, position);
      if (code) return refusal(code);

      const walker = enrol(deviceId);
      const progress = progressIn(walker.campaigns, id);
      if (stampOf(campaign, progress.checkins, spotId)) return ok(progress);
      const checkin = { spotId, at: new Date(clock.now()).toISOString() };
      return keep(walker, { ...progress, checkins: [...progress.checkins, checkin] });
    },

    "POST /campaigns/:id/entry": ({ deviceId, id, body }) => {
      const walker = enrol(deviceId);
      const progress = progressIn(walker.campaigns, id);
      if (progress.entered) return ok(progress);
      const campaign = find("campaigns", id);
      if (!campaign) return refusal("unknown_campaign");

      const steps = Object.entries(walker.days)
        .filter(([date]) => campaignPhase(campaign, date) === "running")
        .reduce((total, [, daySteps]) => total + daySteps, 0);
      const code = entryRefusal(campaign, { steps, checkins: progress.checkins }, cityDateOf(clock.now()));
      if (code) return refusal(code);
      const { fields, errors } = readEntryFields(campaign.entryFormFields, entryRequestSchema.parse(body).fields);
      if (errors.length > 0) return refusal("invalid_fields");

      entries.push(fields);
      return keep(walker, { ...progress, entered: true, receipt: `1234-${String(entries.length).padStart(4, "0")}` });
    },
  };

  return { handlers, entries };
}
