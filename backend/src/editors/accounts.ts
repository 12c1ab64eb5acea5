import type { Editor, ListedEditor, NewEditor } from "@machiayumi/contract/admin/editors";
import argon2 from "argon2";
import { type Actor, recordAudit } from "../audit/record.ts";
import { type Database, inTransaction, withLock } from "../database/database.ts";
import { adminProblem, problem } from "../http/problem.ts";
import { endSessionsOf } from "./sessions.ts";
import { forgetAttempts } from "./throttle.ts";

export const EDITOR_COLUMNS = ["id", "name", "email"] as const;

const noSuchEditor = () => problem("not_found", "There is no such editor.");
const subjectOf = ({ name, email }: Editor) => `${name} (${email})`;

export async function listEditors(database: Database): Promise<ListedEditor[]> {
  const editors = await database
    .selectFrom("editors")
    .select([...EDITOR_COLUMNS, "lastSignInAt"])
    .orderBy("email")
    .execute();
  return editors.map((editor) => ({ ...editor, lastSignInAt: editor.lastSignInAt?.toISOString() ?? null }));
}

export function findAccount(database: Database, email: string) {
  return database.selectFrom("editors").select(["id", "passwordHash"]).where("email", "=", email).executeTakeFirst();
}

export async function addEditor(database: Database, actor: Actor, { password, ...person }: NewEditor): Promise<Editor> {
  const passwordHash = await argon2.hash(password);
  return inTransaction(database, async (transaction) => {
    const editor = await transaction
      .insertInto("editors")
      .values({ ...person, passwordHash })
      .onConflict((conflict) => conflict.doNothing())
      .returning(EDITOR_COLUMNS)
      .executeTakeFirst();
    if (!editor) throw adminProblem("email_taken", "An editor already has that email address.");
    await recordAudit(transaction, actor, { action: "editor_added", subject: subjectOf(editor) });
    return editor;
  });
}

/** Also signs that editor out everywhere, and lifts any wait that failed attempts have earned. */
export async function setPassword(database: Database, actor: Actor, id: string, password: string): Promise<void> {
  const passwordHash = await argon2.hash(password);
  await inTransaction(database, async (transaction) => {
    const editor = await transaction
      .updateTable("editors")
      .set({ passwordHash })
      .where("id", "=", id)
      .returning(EDITOR_COLUMNS)
      .executeTakeFirstOrThrow(noSuchEditor);
    await endSessionsOf(transaction, id);
    await forgetAttempts(transaction, editor.email);
    const action = actor.editor?.id === id ? "password_changed" : "password_reset";
    await recordAudit(transaction, actor, { action, subject: subjectOf(editor) });
  });
}

/** Removals take turns, so two editors who remove each other at once leave one. */
export function removeEditor(database: Database, actor: Actor, id: string): Promise<void> {
  return withLock(database, "editors", async (transaction) => {
    const editor = await transaction
      .deleteFrom("editors")
      .where("id", "=", id)
      .returning(EDITOR_COLUMNS)
      .executeTakeFirstOrThrow(noSuchEditor);
    const remaining = await transaction.selectFrom("editors").select("id").limit(1).executeTakeFirst();
    if (!remaining) throw adminProblem("last_editor", "The last editor cannot be removed.");
    await recordAudit(transaction, actor, { action: "editor_removed", subject: subjectOf(editor) });
  });
}
