import { type Kysely, sql } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Everything about a walker references this row with ON DELETE CASCADE.
    create table walkers (
      id uuid primary key,
      nickname text not null,
      barred_nicknames text[] not null default '{}',
      ranking_opt_out boolean not null default false,
      excluded_at timestamptz,
      is_ranked boolean not null generated always as (not ranking_opt_out and excluded_at is null) stored,
      language text not null default 'ja' check (language in ('ja', 'en')),
      created_at timestamptz not null
    );
    create index walkers_unranked on walkers (id) where not is_ranked;

    create table deleted_walkers (
      id uuid primary key,
      deleted_at timestamptz not null
    );

    create table push_addresses (
      token text primary key,
      platform text not null check (platform in ('ios', 'android')),
      walker_id uuid not null unique references walkers on delete cascade
    );

    create table daily_steps (
      walker_id uuid not null references walkers on delete cascade,
      date date not null,
      steps integer not null check (steps >= 0),
      source text not null check (source in ('health', 'motion')),
      primary key (walker_id, date)
    ) with (fillfactor = 90);
    create index daily_steps_date on daily_steps (date);

    create table period_totals (
      walker_id uuid not null references walkers on delete cascade,
      starts_on date not null,
      steps integer not null,
      period text not null,
      primary key (walker_id, starts_on, period)
    ) with (fillfactor = 90);
    create index period_totals_period on period_totals (starts_on, period);

    -- Adds the difference while the day's row is locked, so racing uploads keep the totals exact.
    create function add_to_period_totals() returns trigger language plpgsql as $$
    declare
      added integer := new.steps - coalesce(old.steps, 0);
    begin
      if added <> 0 then
        insert into period_totals (walker_id, period, starts_on, steps)
        values (new.walker_id, 'week', date_trunc('week', new.date::timestamp), added),
               (new.walker_id, 'month', date_trunc('month', new.date::timestamp), added)
        on conflict (walker_id, starts_on, period) do update set steps = period_totals.steps + excluded.steps;
      end if;
      return null;
    end $$;
    create trigger keep_period_totals after insert or update on daily_steps
      for each row execute function add_to_period_totals();

    create table review_flags (
      walker_id uuid not null references walkers on delete cascade,
      reason text not null check (reason in ('over_daily_limit', 'heavy_week')),
      date date not null,
      steps bigint not null,
      raised_at timestamptz not null,
      dismissed_at timestamptz,
      primary key (walker_id, reason, date)
    );
  `.execute(database);
}
