import { type Kysely, sql } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- One row for each write. A restored backup reuses numbers, but never a token.
    create table content_revisions (
      number bigint primary key generated always as identity,
      token uuid not null unique default gen_random_uuid()
    );

    create table content_items (
      kind text not null check (kind in ('spots', 'routes', 'arAssets', 'milestones', 'notices', 'campaigns')),
      id text not null,
      item jsonb not null,
      status text not null check (status in ('draft', 'published', 'withdrawn')),
      visible_from timestamptz,
      version integer not null default 1,
      revision bigint not null references content_revisions,
      updated_at timestamptz not null,
      primary key (kind, id)
    );
    create index content_items_revision on content_items (revision);
    create index content_items_visible_from on content_items (visible_from) where visible_from is not null;

    create table images (
      path text primary key,
      content_type text not null,
      width integer not null,
      height integer not null,
      bytes bytea not null,
      uploaded_at timestamptz not null,
      was_used boolean not null default false
    );
    -- Pictures are compressed already.
    alter table images alter bytes set storage external;
  `.execute(database);
}
