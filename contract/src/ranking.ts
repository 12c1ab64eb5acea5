import { z } from "zod";
import { cityDateSchema, PERIODS } from "./calendar.ts";

export const rankingQuerySchema = z.object({ period: z.enum(PERIODS) });

const rankingEntrySchema = z.object({
  rank: z.int().positive(),
  nickname: z.string(),
  steps: z.int().positive(),
  isMe: z.boolean(),
});
export type RankingEntry = z.infer<typeof rankingEntrySchema>;

export const rankingSchema = z.object({
  period: z.enum(PERIODS),
  from: cityDateSchema,
  to: cityDateSchema,
  walkerCount: z.int().nonnegative(),
  /** The top 100, followed by the caller's row when it is outside them. */
  entries: z.array(rankingEntrySchema),
  /** The fewest further steps that raise the caller's rank; null for a leader and for a caller with no rank. */
  stepsToNextRank: z.int().positive().nullable(),
});
export type Ranking = z.infer<typeof rankingSchema>;
