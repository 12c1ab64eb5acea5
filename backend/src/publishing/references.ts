import { campaignPhase, cityDateOf, type ContentItems, type ContentKind } from "@machiayumi/contract";
import { imageOf, type ItemName, spotIdsOf } from "@machiayumi/contract/admin/content";
import { sql } from "kysely";
import { findManyContent, selectContent, type StoredContent } from "../content/queries.ts";
import type { Database } from "../database/database.ts";
import { adminProblem } from "../http/problem.ts";
import { toRecord } from "./records.ts";

// Run these checks under the content lock, so that they still hold when the write commits.

type Candidate = Pick<StoredContent, "item" | "status">;

/** Whether walkers rely on the item's spots, now or later. A campaign shows its stamps until entry closes. */
export function isInForce({ item, status }: Candidate, now: number): boolean {
  const isOver = "endsAt" in item && campaignPhase(item, cityDateOf(now)) === "closed";
  return status === "published" && !isOver;
}

/** Call it after the write, which keeps the picture from being swept away. */
export async function checkImage(database: Database, item: ContentItems[ContentKind]): Promise<void> {
  const path = imageOf(item);
  if (path === undefined) return;
  const image = await database.selectFrom("images").select("path").where("path", "=", path).executeTakeFirst();
  if (!image) throw adminProblem("unknown_image", "The item names a picture that has not been uploaded.");
}

export async function checkSpots(database: Database, candidate: Candidate, now: number): Promise<void> {
  const ids = spotIdsOf(candidate.item);
  if (ids.length === 0) return;
  const spots = await findManyContent(database, "spots", ids);
  if (spots.length < ids.length) throw adminProblem("unknown_spot", "The item names a spot that does not exist.");

  const hidden = spots.filter(({ status }) => status !== "published");
  if (hidden.length > 0 && isInForce(candidate, now)) {
    const causes = hidden.map(({ item }) => ({ path: `spots.${item.id}`, message: item.name }));
    throw adminProblem("spot_not_published", "Publish the item's spots first.", causes);
  }
}

/** The campaigns and AR assets that `counts` and that name any of the spots, each with all the spots that it names. */
export async function findSpotUsers(
  database: Database,
  spotIds: string[],
  counts: (user: Candidate) => boolean,
  now: number,
): Promise<{ name: ItemName; spotIds: string[] }[]> {
  const namesSpot = sql<boolean>`(item ->> 'spotId' = any(${spotIds}) or item -> 'requiredCheckins' ?| ${spotIds})`;
  const found = [];
  for (const kind of ["campaigns", "arAssets"] as const) {
    const users = await selectContent(database, kind).where(namesSpot).execute();
    for (const user of users.filter(counts)) {
      const { item, title } = await toRecord(database, user, now);
      found.push({ name: { kind, id: item.id, title }, spotIds: spotIdsOf(item) });
    }
  }
  return found;
}

/** Refuses when a campaign or an AR asset that `counts` names the spot. */
export async function checkSpotIsFree(
  database: Database,
  spotId: string,
  counts: (user: Candidate) => boolean,
  now: number,
): Promise<void> {
  const users = await findSpotUsers(database, [spotId], counts, now);
  const causes = users.map(({ name }) => ({ path: `${name.kind}.${name.id}`, message: name.title }));
  if (causes.length > 0) throw adminProblem("spot_in_use", "A campaign or an AR asset needs this spot.", causes);
}
