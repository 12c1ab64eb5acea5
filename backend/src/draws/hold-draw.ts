import { type Campaign, campaignPhase, cityDateOf } from "@machiayumi/contract";
import { DRAW_PROBLEM_STATUS, type DrawRequest } from "@machiayumi/contract/admin/draws";
import type { Editor } from "@machiayumi/contract/admin/editors";
import { erasureDate } from "@machiayumi/contract/admin/participation";
import { sql } from "kysely";
import { withContentLock } from "../content/store.ts";
import type { Database } from "../database/database.ts";
import { defineProblems } from "../http/problem.ts";
import { auditCampaign, getCampaign } from "../participation/campaigns.ts";
import { selectCandidates } from "../participation/entries.ts";
import { findDraw } from "./results.ts";
import { shuffled } from "./shuffle.ts";

const drawProblem = defineProblems(DRAW_PROBLEM_STATUS);

const hasClosed = (campaign: Campaign, now: number) => campaignPhase(campaign, cityDateOf(now)) === "closed";

/** Refuses dates that would reopen entry after the draw, when a new entry could no longer win. */
export async function checkStaysClosed(database: Database, campaign: Campaign, now: number): Promise<void> {
  if (!hasClosed(campaign, now) && (await findDraw(database, campaign.id))) {
    throw drawProblem("campaign_drawn", "The draw has been held, so entry cannot open again.");
  }
}

/** The content lock makes a draw take turns with another draw, and with a change to the campaign's dates. */
export function holdDraw(database: Database, editor: Editor, campaignId: string, request: DrawRequest, now: number) {
  const { winnerCount, reserveCount } = request;

  return withContentLock(database, async (transaction) => {
    const campaign = await getCampaign(transaction, campaignId);
    if (await findDraw(transaction, campaignId)) throw drawProblem("already_drawn", "The draw has been held.");
    if (!hasClosed(campaign, now)) throw drawProblem("entry_still_open", "Entry has not closed yet.");
    if (cityDateOf(now) >= erasureDate(campaign)) {
      throw drawProblem("details_erased", "No winner could be reached now.");
    }

    // The row locks hold back a walker's deletion until their place is stored.
    const candidates = await selectCandidates(transaction, campaignId).select("id").forKeyShare().execute();
    if (candidates.length === 0) throw drawProblem("no_candidates", "No entry can win.");
    const drawn = shuffled(candidates.map(({ id }) => id)).slice(0, winnerCount + reserveCount);

    await transaction
      .insertInto("draws")
      .values({
        campaignId,
        winnerCount,
        candidateCount: candidates.length,
        drawnAt: new Date(now),
        drawnBy: editor.name,
      })
      .execute();
    await sql`
      insert into draw_places (campaign_id, entry_id, position)
      select ${campaignId}, * from unnest(${drawn}::uuid[]) with ordinality
    `.execute(transaction);
    await auditCampaign(transaction, { editor, now }, "winners_drawn", campaign);
  });
}
