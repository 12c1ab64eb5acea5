import { type Kysely, sql } from "kysely";

/** The two busiest statements are functions, because PostgreSQL then plans them once and not on every call. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Null for an unknown walker. Locking the walker's row first makes an upload and a deletion take turns.
    create or replace function raise_day(walker uuid, day date, new_steps integer, new_source text, out kept_steps integer)
    language plpgsql as $$
    begin
      insert into daily_steps as stored (walker_id, date, steps, source)
      select id, day, new_steps, new_source from walkers where id = walker for key share
      on conflict (walker_id, date) do update
        set steps = greatest(stored.steps, new_steps),
            source = case when new_steps > stored.steps then new_source else stored.source end
      returning steps into kept_steps;
    end $$;

    create or replace function find_contender(walker uuid, kind text, first_day date, out ranked_as text, out total integer)
    language plpgsql stable as $$
    begin
      select nickname into ranked_as from walkers where id = walker and is_ranked;
      if kind = 'day' then
        select steps into total from daily_steps where walker_id = walker and date = first_day;
      else
        select steps into total from period_totals where walker_id = walker and starts_on = first_day and period = kind;
      end if;
    end $$;
  `.execute(database);
}
