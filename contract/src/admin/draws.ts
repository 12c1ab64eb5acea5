import { z } from "zod";
import type { Paged } from "./paging.ts";
import type { Entry } from "./participation.ts";

export const DRAW_PROBLEM_STATUS = {
  entry_still_open: 409,
  already_drawn: 409,
  no_candidates: 409,
  details_erased: 409,
  campaign_drawn: 409,
} as const;

const MAX_PLACES = 10_000;

export const drawRequestSchema = z.object({
  winnerCount: z.int().min(1).max(MAX_PLACES),
  reserveCount: z.int().min(0).max(MAX_PLACES),
});
export type DrawRequest = z.infer<typeof drawRequestSchema>;

/** A reserve who has "movedUp" is a winner. A "withdrawn" place was that of a walker who has deleted their data. */
export type PlaceOutcome = "winner" | "movedUp" | "reserve" | "withdrawn" | "setAside" | "excluded";

export function isWinning({ outcome }: { outcome: PlaceOutcome }): boolean {
  return outcome === "winner" || outcome === "movedUp";
}

export interface DrawPlace {
  /** In the order drawn, from 1. It never changes. */
  position: number;
  outcome: PlaceOutcome;
  entry: Entry | null;
}

export interface DrawResult {
  drawnAt: string;
  drawnBy: string;
  candidateCount: number;
  /** As asked for when the draw was held. */
  winnerCount: number;
  currentWinners: number;
  currentReserves: number;
  places: Paged<DrawPlace>;
}
