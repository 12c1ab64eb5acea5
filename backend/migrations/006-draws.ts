import { type Kysely, sql } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- What entries are compared by. Being generated, the keys are erased with the fields.
    alter table entries
      add phone_key text collate "C" generated always as (fields ->> 'phone') stored,
      -- taro+2@example.jp is taro@example.jp.
      add email_key text collate "C" generated always as (regexp_replace(fields ->> 'email', '[+].*@', '@')) stored,
      -- 港町 一丁目2番3号 is 港町1-2-3.
      add address_key text collate "C" generated always as (
        rtrim(regexp_replace(
          translate(lower(fields ->> 'address'), '一二三四五六七八九 ', '123456789'),
          '(?:丁目|番地|番|号室|号|の|-)+', '-', 'g'
        ), '-')
      ) stored;

    create table set_aside_entries (
      entry_id uuid primary key references entries on delete cascade
    );

    create table draws (
      campaign_id text primary key,
      winner_count integer not null,
      candidate_count integer not null,
      drawn_at timestamptz not null,
      drawn_by text not null
    );

    -- A place outlives its entry, and then holds nothing about the walker.
    create table draw_places (
      campaign_id text not null references draws,
      position integer not null,
      entry_id uuid unique references entries on delete set null,
      primary key (campaign_id, position)
    );

    create table day_totals (
      date date primary key,
      walkers integer not null,
      steps bigint not null
    );
  `.execute(database);
}
