import { sql } from "kysely";

/** A subquery. Its first condition only lets PostgreSQL use the index of unranked walkers. */
export const EXCLUDED_WALKER_IDS = sql<string>`(select id from walkers where not is_ranked and excluded_at is not null)`;
