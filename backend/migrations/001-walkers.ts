import { type Kysely, sql } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTables(database);
  await createFunctions(database);
}

async function createTables(database: Kysely<unknown>): Promise<void> {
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

/** The busiest calls are functions, which take one round trip and which PostgreSQL plans only once. */
async function createFunctions(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Null for a walker who takes no rank in the period.
    create function find_contender(walker uuid, kind text, first_day date, out contender json)
    language plpgsql stable as $$
    begin
      if kind = 'day' then
        select json_build_object('nickname', nickname, 'steps', steps) into contender
        from walkers join daily_steps on walker_id = id
        where id = walker and date = first_day and is_ranked and steps > 0;
      else
        select json_build_object('nickname', nickname, 'steps', steps) into contender
        from walkers join period_totals on walker_id = id
        where id = walker and starts_on = first_day and period = kind and is_ranked and steps > 0;
      end if;
    end $$;

    create function walker_profile(walker uuid, out profile json) language plpgsql stable as $$
    begin
      select json_build_object(
        'nickname', nickname,
        'rankingOptOut', ranking_opt_out,
        'language', language,
        'hasPushAddress', exists (select from push_addresses where walker_id = walker)
      ) into profile from walkers where id = walker;
    end $$;

    -- Both writes give null for an unknown walker. They lock the walker's row first, to take turns with a deletion.

    create function raise_day(walker uuid, day date, new_steps integer, new_source text, out kept_steps integer)
    language plpgsql as $$
    begin
      insert into daily_steps as stored (walker_id, date, steps, source)
      select id, day, new_steps, new_source from walkers where id = walker for key share
      on conflict (walker_id, date) do update
        set steps = greatest(stored.steps, new_steps),
            source = case when new_steps > stored.steps then new_source else stored.source end
      returning steps into kept_steps;
    end $$;

    create function save_profile(walker uuid, upload jsonb) returns json language plpgsql as $$
    declare
      new_nickname text := upload ->> 'nickname';
      push jsonb := upload -> 'push';
    begin
      update walkers
      set nickname = case when new_nickname = any(barred_nicknames) then nickname else new_nickname end,
          ranking_opt_out = (upload -> 'rankingOptOut')::boolean,
          language = upload ->> 'language'
      where id = walker;
      if not found then return null; end if;

      if upload ? 'push' then
        delete from push_addresses where walker_id = walker and token is distinct from push ->> 'token';
      end if;
      if push ? 'token' then
        -- A token can outlive a reinstall that made a new walker. Moving it spares that phone every notice twice.
        insert into push_addresses (token, platform, walker_id) values (push ->> 'token', push ->> 'platform', walker)
        on conflict (token) do update set platform = excluded.platform, walker_id = walker;
      end if;
      return walker_profile(walker);
    end $$;
  `.execute(database);
}
