import { type CityDate, type Period, RANKING_LIST_LENGTH } from "@machiayumi/contract";
import { sql } from "kysely";
import { callFunction, type Database } from "../database/database.ts";
import { type Board, type Contender, createBoard } from "./standings.ts";

/** The walker's total at this moment. Undefined when they take no rank. */
export async function findContender(database: Database, walkerId: string, period: Period, from: CityDate) {
  const call = sql<Omit<Contender, "walkerId"> | null>`find_contender(${walkerId}, ${period}, ${from})`;
  const found = await callFunction(database, call);
  return found ? { walkerId, ...found } : undefined;
}

function unpackScores(base64: string): Int32Array {
  const bytes = Buffer.from(base64, "base64");
  const size = Int32Array.BYTES_PER_ELEMENT;
  const scores = new Int32Array(bytes.length / size);
  for (let index = 0; index < scores.length; index++) scores[index] = bytes.readInt32BE(index * size);
  return scores;
}

export function readBoard(database: Database, period: Period, from: CityDate): Promise<Board> {
  const totals =
    period === "day"
      ? sql`daily_steps where date = ${from}`
      : sql`period_totals where period = ${period} and starts_on = ${from}`;
  const rankedTotals = sql`
    ${totals} and steps > 0 and not exists (select from walkers where id = walker_id and not is_ranked)
  `;
  // One spare keeps the list full when the caller drops out of it.
  const leaderCount = RANKING_LIST_LENGTH + 1;

  return database
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute(async (snapshot) => {
      // As one packed value, since a million rows would each become an object.
      const all = await sql<{ packed: string | null }>`
        select encode(string_agg(int4send(steps), ''), 'base64') as packed from ${rankedTotals}
      `.execute(snapshot);
      const scores = unpackScores(all.rows[0]?.packed ?? "")
        .sort()
        .reverse();

      const leaders = await sql<Contender>`
        select walker_id, steps, (select nickname from walkers where id = walker_id)
        from ${rankedTotals} and steps >= ${scores[leaderCount - 1] ?? 0}
        order by steps desc, walker_id
        limit ${leaderCount}
      `.execute(snapshot);
      return createBoard(scores, leaders.rows);
    });
}
