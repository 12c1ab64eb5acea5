import { z } from "zod";
import { contentFiltersSchema, type ItemName } from "./content.ts";

export const BULK_ACTIONS = ["publish", "withdraw"] as const;
export type BulkAction = (typeof BULK_ACTIONS)[number];

/** What to do with all the spots that match the filters. */
export const bulkRequestSchema = contentFiltersSchema.extend({ action: z.enum(BULK_ACTIONS) });
export type BulkRequest = z.infer<typeof bulkRequestSchema>;

export interface BulkPreview {
  /** How many spots change. */
  total: number;
  /** The spots that stay published, because a campaign or an AR asset needs them. */
  kept: { spot: ItemName; neededBy: ItemName[] }[];
  /** Stands for exactly the spots that change, as they are now. */
  fingerprint: string;
}

export const bulkChangeSchema = bulkRequestSchema.extend({ fingerprint: z.hash("sha256") });
export type BulkChange = z.infer<typeof bulkChangeSchema>;
