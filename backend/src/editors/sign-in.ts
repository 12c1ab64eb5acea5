import type { Credentials, Editor, PasswordChange } from "@machiayumi/contract/admin/editors";
import argon2 from "argon2";
import { recordAudit } from "../audit/record.ts";
import { type Database, inTransaction } from "../database/database.ts";
import { adminProblem } from "../http/problem.ts";
import { EDITOR_COLUMNS, findAccount, setPassword } from "./accounts.ts";
import { startSession } from "./sessions.ts";
import { chargeAttempt, refundAttempt } from "./throttle.ts";

interface Attempt {
  address: string;
  now: number;
}

const wrongCredentials = () => adminProblem("wrong_credentials", "The email address or the password is wrong.");

async function verifiedAccount(database: Database, { email, password }: Credentials, { address, now }: Attempt) {
  await chargeAttempt(database, { email, address }, now);
  const account = await findAccount(database, email);
  if (!account) {
    // Takes as long as a check, so that timing does not tell who is an editor.
    await argon2.hash(password);
    return undefined;
  }
  if (!(await argon2.verify(account.passwordHash, password))) return undefined;
  await refundAttempt(database, { email, address });
  return account;
}

export async function signIn(database: Database, credentials: Credentials, attempt: Attempt) {
  const account = await verifiedAccount(database, credentials, attempt);
  if (!account) throw wrongCredentials();

  const { now } = attempt;
  return inTransaction(database, async (transaction) => {
    // Matching the hash again refuses a password that was reset while it was being checked.
    const editor = await transaction
      .updateTable("editors")
      .set({ lastSignInAt: new Date(now) })
      .where((is) => is.and(account))
      .returning(EDITOR_COLUMNS)
      .executeTakeFirstOrThrow(wrongCredentials);
    await recordAudit(transaction, { editor, now }, { action: "signed_in" });
    return { editor, token: await startSession(transaction, editor.id, now) };
  });
}

/** Ends all the editor's sessions, and returns the token of a new one. */
export async function changeOwnPassword(database: Database, editor: Editor, change: PasswordChange, attempt: Attempt) {
  const account = await verifiedAccount(database, { email: editor.email, password: change.currentPassword }, attempt);
  if (!account) throw adminProblem("wrong_password", "The current password is wrong.");

  const { now } = attempt;
  return inTransaction(database, async (transaction) => {
    await setPassword(transaction, { editor, now }, editor.id, change.password);
    return startSession(transaction, editor.id, now);
  });
}
