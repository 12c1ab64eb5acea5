import { type DateRange, tidyLine } from "@machiayumi/contract";
import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import type { Database } from "../database/database.ts";
import { EXCLUDED_WALKER_IDS } from "./excluded.ts";
import "./tables.ts";

export type ReviewFilter = { show: "flagged" } | { show: "excluded" } | { show: "named"; nickname: string };

interface ReviewPage {
  /** The days to list for each walker. The weeks of their open flags are listed as well. */
  days: DateRange;
  limit: number;
  offset: number;
}

function selectWalkers(database: Database, filter: ReviewFilter) {
  const walkers = database.selectFrom("walkers");
  switch (filter.show) {
    case "flagged":
      return walkers
        .where("excludedAt", "is", null)
        .where("id", "in", database.selectFrom("reviewFlags").select("walkerId").where("dismissedAt", "is", null));
    case "excluded":
      return walkers.where("id", "in", EXCLUDED_WALKER_IDS);
    case "named":
      return walkers.where(sql<boolean>`strpos(lower(nickname), lower(${tidyLine(filter.nickname)})) > 0`);
  }
}

/** One page of walkers with their open flags and their days, the latest flagged first. */
export async function listWalkersForReview(database: Database, filter: ReviewFilter, page: ReviewPage) {
  const matching = selectWalkers(database, filter);
  const openFlags = sql`review_flags where walker_id = walkers.id and dismissed_at is null`;
  const isInFlaggedWeek = sql<boolean>`
    date_trunc('week', daily_steps.date) in (select date_trunc('week', review_flags.date) from ${openFlags})
  `;

  const { total } = await matching.select(({ fn }) => fn.countAll<number>().as("total")).executeTakeFirstOrThrow();
  const walkers = await matching
    .select((walker) => [
      "id",
      "nickname",
      "rankingOptOut",
      "excludedAt",
      "createdAt",
      jsonArrayFrom(
        walker
          .selectFrom("reviewFlags")
          .select(["reason", "date", "steps"])
          .whereRef("walkerId", "=", "walkers.id")
          .where("dismissedAt", "is", null)
          .orderBy("date", "desc"),
      ).as("flags"),
      jsonArrayFrom(
        walker
          .selectFrom("dailySteps")
          .select(["date", "steps", "source"])
          .whereRef("walkerId", "=", "walkers.id")
          .where((is) => is.between("date", page.days.from, page.days.to).or(isInFlaggedWeek))
          .orderBy("date"),
      ).as("days"),
    ])
    .orderBy(sql`(select max(raised_at) from ${openFlags})`, (order) => order.desc().nullsLast())
    .orderBy("id")
    .limit(page.limit)
    .offset(page.offset)
    .execute();
  return { total, walkers };
}
