import { type Kysely, sql } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table announced_notices (
      notice_id text primary key
    );

    create table push_deliveries (
      walker_id uuid not null references walkers on delete cascade,
      notice_id text not null,
      attempts integer not null default 0,
      due_at timestamptz not null,
      primary key (walker_id, notice_id)
    );
    create index push_deliveries_due_at on push_deliveries (due_at);
  `.execute(database);
}
