import { z } from "zod";
import type { DateRange } from "../calendar.ts";
import type { DaySteps, StepSource } from "../steps.ts";
import { type Paged, searchQuerySchema } from "./paging.ts";

export const WALKER_LISTS = ["flagged", "excluded"] as const;

/** A search looks at every walker's nickname, whichever list is chosen. */
export const walkerQuerySchema = searchQuerySchema.extend({ show: z.enum(WALKER_LISTS).default("flagged") });
export type WalkerQuery = z.infer<typeof walkerQuerySchema>;

export const WALKER_DECISIONS = ["dismiss", "exclude", "readmit", "rename"] as const;
export type WalkerDecision = (typeof WALKER_DECISIONS)[number];

export interface ReviewedWalker {
  id: string;
  nickname: string;
  rankingOptOut: boolean;
  isExcluded: boolean;
  createdAt: string;
  /** A heavy week's `date` is its Monday, and its `steps` are those of its highest day. */
  flags: (DaySteps & { reason: "over_daily_limit" | "heavy_week" })[];
  /** Those in `recentDays` and in the flagged weeks. */
  days: (DaySteps & { source: StepSource })[];
}

export interface WalkerReview extends Paged<ReviewedWalker> {
  recentDays: DateRange;
}

/** What the audit log calls a walker. A nickname can be a real name, and the log outlives the walker's data. */
export function walkerTag(walkerId: string): string {
  return `#${walkerId.slice(0, 8)}`;
}
