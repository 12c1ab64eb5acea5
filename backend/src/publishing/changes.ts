import type { ContentKind } from "@machiayumi/contract";
import type { AuditAction } from "@machiayumi/contract/admin/audit";
import { AT_ONCE, type ContentChange, type ContentRecord, measureRoute } from "@machiayumi/contract/admin/content";
import { type Actor, recordAudit } from "../audit/record.ts";
import { findContent, type StoredContent } from "../content/queries.ts";
import { deleteDraft, saveContent, withContentLock } from "../content/store.ts";
import type { Database } from "../database/database.ts";
import { checkStaysClosed } from "../draws/hold-draw.ts";
import { adminProblem } from "../http/problem.ts";
import { getRecord, isAhead, toRecord } from "./records.ts";
import { checkImage, checkSpotIsFree, checkSpots, isInForce } from "./references.ts";

/** Sets the fields that are the server's to decide. */
function withServerFields({ item, published }: ContentChange, before: StoredContent | undefined, now: number) {
  if ("polyline" in item) return { ...item, ...measureRoute(item.polyline) };
  if (!("publishedAt" in item) || !published || isAhead(item, now)) return item;

  // A notice bears the time when walkers could first read it, however long it was a draft.
  const goesOutNow = item.publishedAt === AT_ONCE || !before || before.status === "draft" || isAhead(before.item, now);
  return goesOutNow ? { ...item, publishedAt: new Date(now).toISOString() } : item;
}

function actionOf(before: StoredContent | undefined, after: StoredContent): AuditAction {
  if (after.status === "draft") return "content_drafted";
  return after.status === before?.status ? "content_updated" : `content_${after.status}`;
}

export function applyChange(
  database: Database,
  actor: Actor,
  kind: ContentKind,
  change: ContentChange,
): Promise<ContentRecord> {
  const { now } = actor;
  const { id } = change.item;

  return withContentLock(database, async (transaction) => {
    const before = await findContent(transaction, kind, id);
    const item = withServerFields(change, before, now);
    const status = change.published ? "published" : "draft";
    const after = await saveContent(transaction, kind, { item, status, expectedVersion: change.version }, now);

    // A refusal rolls the write back.
    await checkImage(transaction, item);
    await checkSpots(transaction, after, now);
    if ("endsAt" in item) await checkStaysClosed(transaction, item, now);
    if (kind === "spots" && !change.published) {
      await checkSpotIsFree(transaction, id, (user) => isInForce(user, now), now);
    }

    const record = await toRecord(transaction, after, now);
    if (after.version !== before?.version) {
      await recordAudit(transaction, actor, {
        action: actionOf(before, after),
        subject: record.title,
        kind,
        itemId: id,
      });
    }
    return record;
  });
}

export function discardDraft(database: Database, actor: Actor, kind: ContentKind, id: string, version: number) {
  return withContentLock(database, async (transaction) => {
    const record = await getRecord(transaction, kind, id, actor.now);
    if (record.version !== version) throw adminProblem("edit_conflict", "Someone else has changed this draft.");
    if (record.status !== "draft") throw adminProblem("not_a_draft", "What has been published can only be withdrawn.");
    if (kind === "spots") await checkSpotIsFree(transaction, id, () => true, actor.now);

    await deleteDraft(transaction, kind, id);
    await recordAudit(transaction, actor, { action: "content_deleted", subject: record.title, kind });
  });
}
