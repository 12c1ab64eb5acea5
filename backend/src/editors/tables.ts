import type { Generated } from "kysely";

declare module "../database/database.ts" {
  interface Tables {
    editors: { id: Generated<string>; email: string; name: string; passwordHash: string; lastSignInAt: Date | null };
    editorSessions: { tokenHash: string; editorId: string; startedAt: Date; lastUsedAt: Date };
    /** An `email` or `address` of "*" counts the attempts for all of them. */
    passwordAttempts: { email: string; address: string; count: number; resetsAt: Date };
  }
}
