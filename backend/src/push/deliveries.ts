import { type Language, NOTICE_NEWS_MS, type PushAddress } from "@machiayumi/contract";
import { sql } from "kysely";
import type { Database } from "../database/database.ts";

export interface Recipient extends PushAddress {
  walkerId: string;
  language: Language;
}

/** Gives each notice that has become visible its one turn. Of several processes, only one gets the row in. */
export async function queueNewNotices(database: Database, now: number, { hasGateway }: { hasGateway: boolean }) {
  const { numAffectedRows } = await sql`
    with announced as (
      insert into announced_notices (notice_id)
      select id from content_items
      where kind = 'notices' and status = 'published' and visible_from <= ${new Date(now)}
        and id not in (select notice_id from announced_notices)
      order by id
      on conflict do nothing
      returning notice_id
    )
    insert into push_deliveries (walker_id, notice_id, due_at)
    select walkers.id, notice_id, ${new Date(now)}
    from announced
    join content_items as notice on notice.kind = 'notices' and notice.id = notice_id
    join walkers on walkers.created_at <= notice.visible_from
    join push_addresses on walker_id = walkers.id
    where ${hasGateway} and notice.visible_from > ${new Date(now - NOTICE_NEWS_MS)}
      -- Spares the usual, idle run a scan of the walkers.
      and exists (select from announced)
  `.execute(database);
  // Still taking the table for empty, PostgreSQL would sort all of it for every batch.
  if (numAffectedRows) await sql`analyze push_deliveries`.execute(database);
}

function selectDue(database: Database, now: number) {
  return database.selectFrom("pushDeliveries").where("dueAt", "<=", new Date(now)).orderBy("dueAt");
}

export async function findDueNoticeId(database: Database, now: number): Promise<string | undefined> {
  return (await selectDue(database, now).select("noticeId").limit(1).executeTakeFirst())?.noticeId;
}

/**
 * Takes due deliveries by putting them off for a minute, doubled at each attempt. Other processes then pass them by,
 * and if this one fails or is killed they come due again.
 */
export function takeDeliveries(database: Database, noticeId: string, limit: number, now: number) {
  const walkerIds = selectDue(database, now)
    .select("walkerId")
    .where("noticeId", "=", noticeId)
    .limit(limit)
    .forUpdate()
    .skipLocked();
  return database
    .updateTable("pushDeliveries")
    .set({
      attempts: sql`attempts + 1`,
      dueAt: sql`${new Date(now)}::timestamptz + interval '1 minute' * 2 ^ attempts`,
    })
    .where("noticeId", "=", noticeId)
    .where("walkerId", "=", sql<string>`any(array${walkerIds})`)
    .returning(["walkerId", "attempts"])
    .execute();
}

/** Leaves out a walker who no longer has a token. */
export function findRecipients(database: Database, walkerIds: string[]): Promise<Recipient[]> {
  // Given a join, PostgreSQL reads every walker for each batch.
  const language = sql<Language>`(select language from walkers where id = walker_id)`;
  return database
    .selectFrom("pushAddresses")
    .select(["walkerId", "token", "platform", language.as("language")])
    .where("walkerId", "=", sql<string>`any(${walkerIds})`)
    .execute();
}

export async function finishDeliveries(database: Database, noticeId: string, walkerIds: string[]): Promise<void> {
  await database
    .deleteFrom("pushDeliveries")
    .where("noticeId", "=", noticeId)
    .where("walkerId", "=", sql<string>`any(${walkerIds})`)
    .execute();
}

export async function cancelDeliveries(database: Database, noticeId: string): Promise<void> {
  await database.deleteFrom("pushDeliveries").where("noticeId", "=", noticeId).execute();
}

export async function dropTokens(database: Database, tokens: string[]): Promise<void> {
  await database
    .deleteFrom("pushAddresses")
    .where("token", "=", sql<string>`any(${tokens})`)
    .execute();
}
