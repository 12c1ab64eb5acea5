import { MINUTE_MS } from "@machiayumi/contract";
import { sql } from "kysely";
import type { Database } from "../database/database.ts";
import { adminProblem } from "../http/problem.ts";

const WINDOW_MINUTES = 15;
const ANY = "*";

interface Source {
  email: string;
  address: string;
}

async function raiseCount(database: Database, source: Source, limit: number, now: number): Promise<void> {
  const stillCounting = sql`password_attempts.resets_at > ${new Date(now)}`;
  const { count } = await database
    .insertInto("passwordAttempts")
    .values({ ...source, count: 1, resetsAt: new Date(now + WINDOW_MINUTES * MINUTE_MS) })
    .onConflict((conflict) =>
      conflict.columns(["email", "address"]).doUpdateSet({
        count: sql`case when ${stillCounting} then password_attempts.count + 1 else 1 end`,
        resetsAt: sql`case when ${stillCounting} then password_attempts.resets_at else excluded.resets_at end`,
      }),
    )
    .returning("count")
    .executeTakeFirstOrThrow();
  if (count > limit) throw adminProblem("too_many_attempts", `Too many attempts. Wait ${WINDOW_MINUTES} minutes.`);
}

/**
 * An attempt counts as failed before its password is checked, so guesses that are sent together cannot outrun a limit.
 * One address stops at its own limit, and so cannot lock an editor out everywhere.
 */
export async function chargeAttempt(database: Database, { email, address }: Source, now: number): Promise<void> {
  await raiseCount(database, { email: ANY, address }, 100, now);
  await raiseCount(database, { email, address }, 5, now);
  await raiseCount(database, { email, address: ANY }, 30, now);
}

/** For an attempt that had the right password. */
export async function refundAttempt(database: Database, { email, address }: Source): Promise<void> {
  await forgetAttempts(database, email);
  await database
    .updateTable("passwordAttempts")
    .set({ count: sql`count - 1` })
    .where((is) => is.and({ email: ANY, address }))
    .execute();
}

export async function forgetAttempts(database: Database, email: string): Promise<void> {
  await database.deleteFrom("passwordAttempts").where("email", "=", email).execute();
}

export async function deleteExpiredAttempts(database: Database, now: number): Promise<void> {
  await database.deleteFrom("passwordAttempts").where("resetsAt", "<=", new Date(now)).execute();
}
