import { type Kysely, sql } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table import_lists (
      id bigint primary key generated always as identity,
      file_name text not null,
      category text not null,
      header_hash text not null,
      imported_at timestamptz not null
    );

    -- What a list last said about each of its spots, which tells the list's changes from an editor's.
    create table import_listings (
      spot_id text primary key,
      kind text not null default 'spots' check (kind = 'spots'),
      list_id bigint not null references import_lists,
      row integer not null,
      listing jsonb not null,
      foreign key (kind, spot_id) references content_items on delete cascade
    );
    create index import_listings_list_id on import_listings (list_id);
  `.execute(database);
}
