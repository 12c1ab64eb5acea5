import { DAY_MS, randomNickname } from "@machiayumi/contract";
import { type Database, withLock } from "../database/database.ts";
import { problem } from "../http/problem.ts";
import "./tables.ts";

// Far longer than any request that was sent before the deletion can still be on its way.
const DELETION_REMEMBERED_MS = DAY_MS;

const lockName = (walkerId: string) => `walker ${walkerId}`;

/**
 * Runs a walker's write in a transaction, creating the walker on their first. It takes turns with the walker's other
 * such writes and with their deletion, and refuses a walker who has just been deleted.
 */
export function writeAsWalker<Result>(
  database: Database,
  walkerId: string,
  now: number,
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return withLock(database, lockName(walkerId), async (transaction) => {
    const deleted = await transaction.selectFrom("deletedWalkers").select("id").where("id", "=", walkerId).execute();
    if (deleted.length > 0) throw problem("unknown_walker", "This device's data has been deleted.");

    await transaction
      .insertInto("walkers")
      .values({ id: walkerId, nickname: randomNickname(), createdAt: new Date(now) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return write(transaction);
  });
}

/**
 * The quick way, for a write that is one statement, locks the walker's row and gives null when there is none.
 * Only a walker's first write then needs a transaction.
 */
export async function writeInOneStatement<Result>(
  database: Database,
  walkerId: string,
  now: number,
  write: (connection: Database) => Promise<Result | null>,
): Promise<Result> {
  const result = (await write(database)) ?? (await writeAsWalker(database, walkerId, now, write));
  if (result === null) throw new Error("The walker is missing inside their own write.");
  return result;
}

/** Also marks an unknown walker as deleted, since their first write may be the one that arrives late. */
export function deleteWalker(database: Database, walkerId: string, now: number): Promise<void> {
  return withLock(database, lockName(walkerId), async (transaction) => {
    await transaction.deleteFrom("walkers").where("id", "=", walkerId).execute();
    await transaction
      .insertInto("deletedWalkers")
      .values({ id: walkerId, deletedAt: new Date(now) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function forgetDeletedWalkers(database: Database, now: number): Promise<void> {
  const cutoff = new Date(now - DELETION_REMEMBERED_MS);
  await database.deleteFrom("deletedWalkers").where("deletedAt", "<", cutoff).execute();
}
