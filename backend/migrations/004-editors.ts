import { type Kysely, sql } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table editors (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      name text not null,
      password_hash text not null,
      last_sign_in_at timestamptz
    );

    create table editor_sessions (
      token_hash text primary key,
      editor_id uuid not null references editors on delete cascade,
      started_at timestamptz not null,
      last_used_at timestamptz not null
    );

    create table password_attempts (
      email text not null,
      address text not null,
      count integer not null,
      resets_at timestamptz not null,
      primary key (email, address)
    );

    -- Names are copied, so a line outlives its editor and its item.
    create table audit_log (
      id bigint primary key generated always as identity,
      at timestamptz not null,
      editor_name text,
      editor_email text,
      action text not null,
      subject text not null,
      kind text,
      item_id text
    );

    -- For the editors' lists, which would otherwise unpack every item to search it.
    alter table content_items add search_text text not null generated always as (
      lower(normalize(
        id || ' ' || coalesce(item ->> 'name', item ->> 'title', item ->> 'infoText')
           || ' ' || coalesce(item ->> 'nameEn', item ->> 'titleEn', ''),
        nfkc
      ))
    ) stored;
    create index content_items_latest on content_items (kind, updated_at desc, id);
  `.execute(database);
}
