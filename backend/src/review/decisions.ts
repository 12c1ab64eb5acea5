import { randomNickname } from "@machiayumi/contract";
import { type Database, inTransaction } from "../database/database.ts";
import { problem } from "../http/problem.ts";

// What staff can decide about a walker. Each joins the caller's transaction and returns the walker's nickname.

function decideOn<Result>(
  database: Database,
  walkerId: string,
  decide: (transaction: Database, walker: { nickname: string; barredNicknames: string[] }) => Promise<Result>,
): Promise<Result> {
  return inTransaction(database, async (transaction) => {
    const walker = await transaction
      .selectFrom("walkers")
      .select(["nickname", "barredNicknames"])
      .where("id", "=", walkerId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => problem("unknown_walker", "The walker has deleted their data."));
    return decide(transaction, walker);
  });
}

export function dismissFlags(database: Database, walkerId: string, now: number) {
  return decideOn(database, walkerId, async (transaction, { nickname }) => {
    await transaction
      .updateTable("reviewFlags")
      .set({ dismissedAt: new Date(now) })
      .where("walkerId", "=", walkerId)
      .where("dismissedAt", "is", null)
      .execute();
    return { nickname };
  });
}

function setExcludedAt(database: Database, walkerId: string, excludedAt: Date | null) {
  return decideOn(database, walkerId, async (transaction, { nickname }) => {
    await transaction.updateTable("walkers").set({ excludedAt }).where("id", "=", walkerId).execute();
    return { nickname };
  });
}

/** Takes the walker out of the ranking and of draws. Their steps still arrive, so readmitting loses nothing. */
export function excludeWalker(database: Database, walkerId: string, now: number) {
  return setExcludedAt(database, walkerId, new Date(now));
}

export function readmitWalker(database: Database, walkerId: string) {
  return setExcludedAt(database, walkerId, null);
}

/** Gives the walker a default nickname, and bars the old one, which their phone will go on sending. */
export function resetNickname(database: Database, walkerId: string) {
  return decideOn(database, walkerId, async (transaction, walker) => {
    const nickname = randomNickname();
    const barredNicknames = [...walker.barredNicknames, walker.nickname];
    await transaction.updateTable("walkers").set({ nickname, barredNicknames }).where("id", "=", walkerId).execute();
    return { nickname };
  });
}
