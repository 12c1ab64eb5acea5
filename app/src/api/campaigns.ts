import { campaignProgressSchema, type CheckinRequest, type EntryRequest } from "@machiayumi/contract";
import type { Api } from "./client";

export function postCheckin(api: Api, campaignId: string, checkin: CheckinRequest) {
  return api({
    method: "POST",
    url: `/campaigns/${campaignId}/checkins`,
    data: checkin,
    reply: campaignProgressSchema,
  });
}

export function postEntry(api: Api, campaignId: string, entry: EntryRequest) {
  return api({ method: "POST", url: `/campaigns/${campaignId}/entry`, data: entry, reply: campaignProgressSchema });
}
