import { z } from "zod";
import { isPlainText, tidyLine } from "../text.ts";

export const PAGE_SIZE = 25;
export const SEARCH_MAX_LENGTH = 200;

/** Pages are numbered from 1. */
export const pageQuerySchema = z.object({ page: z.coerce.number().int().min(1).max(1_000_000).default(1) });

export const searchQuerySchema = pageQuerySchema.extend({
  search: z.string().max(SEARCH_MAX_LENGTH).overwrite(tidyLine).refine(isPlainText, "bad_character").default(""),
});

export interface Paged<Row> {
  rows: Row[];
  /** The number of rows on all pages together. */
  total: number;
}

export function rowsBefore(page: number): number {
  return (page - 1) * PAGE_SIZE;
}
