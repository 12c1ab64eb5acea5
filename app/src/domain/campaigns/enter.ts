import { postEntry } from "@/api/campaigns";
import type { Session } from "@/domain/session/session";
import { withDeadline } from "@/domain/sync/deadline";
import { syncWalker } from "@/domain/sync/sync";
import { isRefusal, logFailure, UnreachableError } from "@/utils/errors";
import { advanceProgress } from "./progress";
import { refreshCampaigns } from "./refresh";

const SERVER_REFUSALS = [
  "unknown_campaign",
  "campaign_not_started",
  "entry_closed",
  "conditions_not_met",
  "invalid_fields",
] as const;

export type EntryFailure = (typeof SERVER_REFUSALS)[number] | "offline";

interface Entry {
  campaignId: string;
  fields: Record<string, string>;
}

/** Sends an entry that the walker has consented to. Resolves to why it failed, or to null once it is accepted. */
export async function enterCampaign(session: Session, { campaignId, fields }: Entry): Promise<EntryFailure | null> {
  try {
    // The server counts only the steps that it has.
    await withDeadline(session.clock, syncWalker(session));
    await advanceProgress(session, () => postEntry(session.api, campaignId, { fields, consent: true }));
    return null;
  } catch (error) {
    if (error instanceof UnreachableError) return "offline";
    const refusal = SERVER_REFUSALS.find((code) => isRefusal(error, code));
    if (!refusal) throw error;
    // The phone took the entry for a sound one, so its copy of the campaign or of the stamps is out of date.
    await refreshCampaigns(session).catch(logFailure);
    return refusal;
  }
}
