import type { ContentKind } from "@machiayumi/contract";
import type { AuditAction } from "@machiayumi/contract/admin/audit";
import type { Editor } from "@machiayumi/contract/admin/editors";
import type { Database } from "../database/database.ts";

/** Who is acting, and when. */
export interface Actor {
  /** Null for a command that is run on the server. */
  editor: Editor | null;
  now: number;
}

interface Deed {
  action: AuditAction;
  /** The log is kept for good, so this never holds a walker's personal details. */
  subject?: string;
  /** The content item that the line links to. */
  kind?: ContentKind;
  itemId?: string;
}

/** Hand it the change's own transaction, so that neither is ever stored without the other. */
export async function recordAudit(database: Database, { editor, now }: Actor, { subject = "", ...deed }: Deed) {
  await database
    .insertInto("auditLog")
    .values({ ...deed, subject, at: new Date(now), editorName: editor?.name, editorEmail: editor?.email })
    .execute();
}
