import { contentReplySchema, MINUTE_MS } from "@machiayumi/contract";
import { z } from "zod";
import type { Api } from "./client";

// Items are checked one by one later, so that one from a newer server cannot spoil the rest.
const unchecked = z.array(z.unknown());
const changesSchema = contentReplySchema.extend({
  spots: unchecked,
  routes: unchecked,
  arAssets: unchecked,
  milestones: unchecked,
  notices: unchecked,
  campaigns: unchecked,
  removed: z.array(z.object({ kind: z.string(), id: z.string() })),
});

export function getContentChanges(api: Api, since: string | undefined) {
  // No screen waits this long, but a first download on a poor connection must be able to finish.
  return api({ method: "GET", url: "/content", params: { since }, timeout: 2 * MINUTE_MS, reply: changesSchema });
}
