import { hash, randomBytes } from "node:crypto";
import { HOUR_MS } from "@machiayumi/contract";
import type { Editor } from "@machiayumi/contract/admin/editors";
import type { Database } from "../database/database.ts";

const IDLE_LIMIT_MS = 2 * HOUR_MS;
const LIFETIME_MS = 12 * HOUR_MS;

// Only the hash is stored, so a copy of the database signs nobody in.
const hashOf = (token: string) => hash("sha256", token);

/** Returns the token for the cookie. */
export async function startSession(database: Database, editorId: string, now: number): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await database
    .insertInto("editorSessions")
    .values({ tokenHash: hashOf(token), editorId, startedAt: new Date(now), lastUsedAt: new Date(now) })
    .execute();
  return token;
}

/** The editor of a session that is still alive. Using it starts its idle time again. */
export function resumeSession(database: Database, token: string, now: number): Promise<Editor | undefined> {
  return database
    .updateTable("editorSessions")
    .from("editors")
    .set({ lastUsedAt: new Date(now) })
    .whereRef("editors.id", "=", "editorId")
    .where("tokenHash", "=", hashOf(token))
    .where("lastUsedAt", ">", new Date(now - IDLE_LIMIT_MS))
    .where("startedAt", ">", new Date(now - LIFETIME_MS))
    .returning(["editors.id", "name", "email"])
    .executeTakeFirst();
}

export async function endSession(database: Database, token: string): Promise<void> {
  await database.deleteFrom("editorSessions").where("tokenHash", "=", hashOf(token)).execute();
}

export async function endSessionsOf(database: Database, editorId: string): Promise<void> {
  await database.deleteFrom("editorSessions").where("editorId", "=", editorId).execute();
}

export async function deleteExpiredSessions(database: Database, now: number): Promise<void> {
  await database
    .deleteFrom("editorSessions")
    .where("startedAt", "<=", new Date(now - LIFETIME_MS))
    .execute();
}
