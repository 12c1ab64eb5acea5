import type { ProfileUpload, PushAddress } from "@machiayumi/contract";
import { sql } from "kysely";
import type { Database } from "../database/database.ts";
import { problem } from "../http/problem.ts";
import { writeAsWalker } from "./enrolment.ts";

const PROFILE_COLUMNS = [
  "nickname",
  "rankingOptOut",
  "language",
  sql<boolean>`exists (select from push_addresses where walker_id = walkers.id)`.as("hasPushAddress"),
] as const;

export function readProfile(database: Database, walkerId: string) {
  return database
    .selectFrom("walkers")
    .select(PROFILE_COLUMNS)
    .where("id", "=", walkerId)
    .executeTakeFirstOrThrow(() => problem("unknown_walker", "The server holds nothing for this device."));
}

async function replacePushAddress(database: Database, walkerId: string, push: PushAddress | null): Promise<void> {
  await database.deleteFrom("pushAddresses").where("walkerId", "=", walkerId).execute();
  if (!push) return;
  // A token can outlive a reinstall that made a new walker. Moving it spares that phone every notice twice.
  await database
    .insertInto("pushAddresses")
    .values({ ...push, walkerId })
    .onConflict((conflict) => conflict.column("token").doUpdateSet({ walkerId, platform: push.platform }))
    .execute();
}

/** Returns the profile in force, whose nickname is not the one sent if staff have barred that. */
export function saveProfile(database: Database, walkerId: string, upload: ProfileUpload, now: number) {
  const { nickname, rankingOptOut, language, push } = upload;
  return writeAsWalker(database, walkerId, now, async (transaction) => {
    if (push !== undefined) await replacePushAddress(transaction, walkerId, push);
    return transaction
      .updateTable("walkers")
      .set({
        nickname: sql`case when ${nickname} = any(barred_nicknames) then nickname else ${nickname} end`,
        rankingOptOut,
        language,
      })
      .where("id", "=", walkerId)
      .returning(PROFILE_COLUMNS)
      .executeTakeFirstOrThrow();
  });
}
