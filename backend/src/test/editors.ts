import { randomUUID } from "node:crypto";
import { OFFICE_HEADER } from "@machiayumi/contract/admin/editors";
import type { InjectOptions } from "fastify";
import { SESSION_COOKIE } from "../admin/session-cookie.ts";
import { EDITOR_COLUMNS } from "../editors/accounts.ts";
import { startSession } from "../editors/sessions.ts";
import type { TestBackend } from "./backend.ts";

/** A browser that shows the back office. Its paths are below /admin/api. */
export function officeBrowser({ server }: Pick<TestBackend, "server">, token = "") {
  const headers = { cookie: `${SESSION_COOKIE}=${token}`, [OFFICE_HEADER]: "1" };
  const call =
    (method: InjectOptions["method"]) =>
    (path: string, body?: InjectOptions["body"], more?: InjectOptions["headers"]) =>
      server.inject({ method, url: `/admin/api${path}`, body, headers: { ...headers, ...more } });
  return { token, headers, get: call("GET"), put: call("PUT"), post: call("POST"), delete: call("DELETE") };
}

/** Stores an editor with a session, and returns their browser. No password is hashed, which keeps tests quick. */
export async function signedInEditor(
  backend: TestBackend,
  { name = "山田 花子", email = `${randomUUID()}@example.jp` } = {},
) {
  const { database, clock } = backend;
  const editor = await database
    .insertInto("editors")
    .values({ name, email, passwordHash: "" })
    .returning(EDITOR_COLUMNS)
    .executeTakeFirstOrThrow();
  return { ...editor, ...officeBrowser(backend, await startSession(database, editor.id, clock.now())) };
}

/** Oldest first. */
export function auditLines({ database }: TestBackend) {
  return database.selectFrom("auditLog").select(["editorName", "action", "subject"]).orderBy("id").execute();
}
