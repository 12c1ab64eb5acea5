import { type Database, withLock } from "@machiayumi/backend/database/database";
import type { ServerParts } from "@machiayumi/backend/parts";
import { flagOverDailyLimit } from "@machiayumi/backend/review/flags";
import { recordSteps } from "@machiayumi/backend/steps/record-steps";
import { walkerIdOf } from "@machiayumi/backend/walkers/walker-id";
import {
  addDays,
  cityDateOf,
  cityDateTimeOf,
  datesIn,
  DAY_MS,
  MAX_DAILY_STEPS,
  periodRange,
} from "@machiayumi/contract";
import type { FastifyInstance } from "fastify";
import { sql } from "kysely";
import { SAMPLE_WALKERS, sampleSteps, SUSPECT_DAYS } from "../../sample-town/walkers.ts";

const HISTORY_DAYS = 60;
const WALKERS = SAMPLE_WALKERS.map((walker) => ({ ...walker, id: walkerIdOf(walker.key) }));
const WALKER_IDS = WALKERS.map(({ id }) => id);

export async function hasSampleWalkers(database: Database): Promise<boolean> {
  const found = await database.selectFrom("walkers").select("id").where("id", "in", WALKER_IDS).limit(1).execute();
  return found.length > 0;
}

/** Brings every sample walker's steps from their last stored day up to now. */
export function topUpSteps(database: Database, now: number): Promise<void> {
  const today = cityDateOf(now);
  const earliest = addDays(today, -HISTORY_DAYS);
  return withLock(database, "sample steps", async (transaction) => {
    const { last } = await transaction
      .selectFrom("dailySteps")
      .select(({ fn }) => fn.max<string | null>("date").as("last"))
      .where("walkerId", "in", WALKER_IDS)
      .where((is) => is.between("date", earliest, today))
      .executeTakeFirstOrThrow();
    const days = datesIn({ from: last ?? earliest, to: today }).flatMap((date) =>
      WALKERS.map((walker) => ({
        walker_id: walker.id,
        date,
        steps: sampleSteps(walker, date, now),
        source: walker.source,
      })),
    );
    await sql`
      insert into daily_steps
      select * from json_populate_recordset(null::daily_steps, ${JSON.stringify(days)}) where steps > 0
      on conflict (walker_id, date) do update set steps = excluded.steps where excluded.steps > daily_steps.steps
    `.execute(transaction);
  });
}

export async function addSampleWalkers(database: Database, now: number): Promise<void> {
  const createdAt = new Date(now - HISTORY_DAYS * DAY_MS);
  await database
    .insertInto("walkers")
    .values(WALKERS.map(({ id, nickname, rankingOptOut }) => ({ id, nickname, rankingOptOut, createdAt })))
    .execute();
  await topUpSteps(database, now);

  const lastMonday = addDays(periodRange("week", cityDateOf(now)).from, -7);
  for (const { key, daysAfterMonday, steps } of SUSPECT_DAYS) {
    const day = {
      walkerId: walkerIdOf(key),
      date: addDays(lastMonday, daysAfterMonday),
      steps,
      source: "motion" as const,
    };
    await (steps > MAX_DAILY_STEPS ? flagOverDailyLimit(database, day, now) : recordSteps(database, day, now));
  }
}

/** Tops the steps up on the first request of each hour, so the town follows a clock that runs on or is moved. */
export function keepTownWalking(server: FastifyInstance, { database, clock }: ServerParts): void {
  const hourOf = (instant: number) => cityDateTimeOf(instant).slice(0, "YYYY-MM-DDTHH".length);
  let toppedUpAt = clock.now();
  server.addHook("onRequest", async () => {
    const now = clock.now();
    if (hourOf(now) === hourOf(toppedUpAt)) return;
    await topUpSteps(database, now);
    toppedUpAt = now;
  });
}
