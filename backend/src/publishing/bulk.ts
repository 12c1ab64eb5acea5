import { hash } from "node:crypto";
import type { BulkChange, BulkPreview, BulkRequest } from "@machiayumi/contract/admin/bulk";
import { type Actor, recordAudit } from "../audit/record.ts";
import { findManyContent } from "../content/queries.ts";
import { saveManyContent, withContentLock } from "../content/store.ts";
import type { ContentStatus } from "../content/tables.ts";
import type { Database } from "../database/database.ts";
import { adminProblem } from "../http/problem.ts";
import { summariseLists } from "../imports/spots/list-store.ts";
import { selectMatching } from "./list.ts";
import { findSpotUsers, isInForce } from "./references.ts";

// Walkers' calls are answered between batches.
const BATCH_SIZE = 1000;

const OUTCOMES = { publish: "published", withdraw: "withdrawn" } as const;

async function findNeededSpots(database: Database, ids: string[], now: number): Promise<BulkPreview["kept"]> {
  const users = await findSpotUsers(database, ids, (user) => isInForce(user, now), now);
  const needed = new Set(users.flatMap(({ spotIds }) => spotIds));
  const neededIds = ids.filter((id) => needed.has(id));
  const spots = await findManyContent(database, "spots", neededIds);
  return spots.map(({ item }) => ({
    spot: { kind: "spots", id: item.id, title: item.name },
    neededBy: users.filter(({ spotIds }) => spotIds.includes(item.id)).map(({ name }) => name),
  }));
}

async function planChange(database: Database, { action, ...filters }: BulkRequest, now: number) {
  const candidates = await selectMatching(database, "spots", filters, now)
    .where("status", action === "publish" ? "<>" : "=", "published")
    .clearSelect()
    .select(["id", "version"])
    .orderBy("id")
    .execute();
  const candidateIds = candidates.map(({ id }) => id);
  const kept = action === "withdraw" ? await findNeededSpots(database, candidateIds, now) : [];
  const keptIds = new Set(kept.map(({ spot }) => spot.id));
  const changing = candidates.filter(({ id }) => !keptIds.has(id));

  const preview: BulkPreview = { total: changing.length, kept, fingerprint: hash("sha256", JSON.stringify(changing)) };
  return { preview, ids: changing.map(({ id }) => id) };
}

async function setStatus(database: Database, ids: string[], status: ContentStatus, now: number) {
  for (let start = 0; start < ids.length; start += BATCH_SIZE) {
    const spots = await findManyContent(database, "spots", ids.slice(start, start + BATCH_SIZE));
    const writes = spots.map(({ item }) => ({ item, status }));
    await saveManyContent(database, "spots", writes, now);
  }
}

async function auditSubject(database: Database, total: number, { list, search }: BulkRequest) {
  const fileName = (await summariseLists(database)).find(({ id }) => id === list)?.fileName;
  return [total, fileName, search].filter(Boolean).join(" / ");
}

/** What `applyBulkChange` would do. */
export async function previewBulkChange(database: Database, request: BulkRequest, now: number): Promise<BulkPreview> {
  return (await planChange(database, request, now)).preview;
}

/** Plans again under the lock, and goes ahead only if the plan is the one that the editor confirmed. */
export function applyBulkChange(
  database: Database,
  actor: Actor,
  { fingerprint, ...request }: BulkChange,
): Promise<BulkPreview> {
  return withContentLock(database, async (transaction) => {
    const { preview, ids } = await planChange(transaction, request, actor.now);
    if (preview.fingerprint !== fingerprint) {
      throw adminProblem("spots_changed", "The matching spots have changed since they were counted.");
    }
    if (preview.total === 0) return preview;

    const status = OUTCOMES[request.action];
    await setStatus(transaction, ids, status, actor.now);
    const subject = await auditSubject(transaction, preview.total, request);
    await recordAudit(transaction, actor, { action: `spots_${status}`, subject, kind: "spots" });
    return preview;
  });
}
