import { syncContent } from "@/domain/content/sync-content";
import type { Session } from "@/domain/session/session";
import { checkServerRecord } from "@/domain/sync/server-record";

/** Brings all that an entry is judged on into line with the server: the campaigns, the stamps and the steps. */
export async function refreshCampaigns(session: Session): Promise<void> {
  await Promise.all([syncContent(session), checkServerRecord(session)]);
}
