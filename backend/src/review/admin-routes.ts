import { addDays, cityDateOf } from "@machiayumi/contract";
import type { AuditAction } from "@machiayumi/contract/admin/audit";
import {
  WALKER_DECISIONS,
  type WalkerDecision,
  walkerQuerySchema,
  type WalkerReview,
  walkerTag,
} from "@machiayumi/contract/admin/fair-play";
import { PAGE_SIZE, rowsBefore } from "@machiayumi/contract/admin/paging";
import { z } from "zod";
import { recordAudit } from "../audit/record.ts";
import { type Database, inTransaction } from "../database/database.ts";
import type { Routes } from "../parts.ts";
import { dismissFlags, excludeWalker, readmitWalker, resetNickname } from "./decisions.ts";
import { listWalkersForReview, type ReviewFilter } from "./queries.ts";

const RECENT_DAYS = 28;

type Decide = (database: Database, walkerId: string, now: number) => Promise<{ nickname: string }>;

const DECISIONS: Record<WalkerDecision, { decide: Decide; action: AuditAction }> = {
  dismiss: { decide: dismissFlags, action: "flags_dismissed" },
  exclude: { decide: excludeWalker, action: "walker_excluded" },
  readmit: { decide: readmitWalker, action: "walker_readmitted" },
  rename: { decide: resetNickname, action: "nickname_reset" },
};

const params = z.object({ id: z.guid().toLowerCase(), decision: z.enum(WALKER_DECISIONS) });

export const fairPlayRoutes: Routes = async (server, { database, clock }) => {
  server.get("/walkers", { schema: { querystring: walkerQuerySchema } }, async ({ query }): Promise<WalkerReview> => {
    const today = cityDateOf(clock.now());
    const recentDays = { from: addDays(today, 1 - RECENT_DAYS), to: today };
    const filter: ReviewFilter = query.search ? { show: "named", nickname: query.search } : { show: query.show };
    const page = { days: recentDays, limit: PAGE_SIZE, offset: rowsBefore(query.page) };

    const { total, walkers } = await listWalkersForReview(database, filter, page);
    const rows = walkers.map(({ excludedAt, createdAt, ...walker }) => ({
      ...walker,
      isExcluded: excludedAt !== null,
      createdAt: createdAt.toISOString(),
    }));
    return { rows, total, recentDays };
  });

  server.post("/walkers/:id/:decision", { schema: { params } }, ({ editor, params: { id, decision } }) => {
    const { decide, action } = DECISIONS[decision];
    const now = clock.now();
    return inTransaction(database, async (transaction) => {
      const { nickname } = await decide(transaction, id, now);
      await recordAudit(transaction, { editor, now }, { action, subject: walkerTag(id) });
      return { nickname };
    });
  });
};
