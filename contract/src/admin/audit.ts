import { z } from "zod";
import type { ContentKind } from "../content.ts";
import { searchQuerySchema } from "./paging.ts";

export const AUDIT_ACTIONS = [
  "content_drafted",
  "content_published",
  "content_updated",
  "content_withdrawn",
  "content_deleted",
  "image_uploaded",
  "spots_imported",
  "spots_published",
  "spots_withdrawn",
  "route_imported",
  "entry_set_aside",
  "entry_restored",
  "winners_drawn",
  "entries_exported",
  "winners_exported",
  "entries_erased",
  "flags_dismissed",
  "walker_excluded",
  "walker_readmitted",
  "nickname_reset",
  "totals_exported",
  "signed_in",
  "password_changed",
  "editor_added",
  "password_reset",
  "editor_removed",
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

export const auditQuerySchema = searchQuerySchema.extend({ action: z.enum(AUDIT_ACTIONS).optional() });
export type AuditQuery = z.infer<typeof auditQuerySchema>;

export interface AuditLine {
  id: number;
  at: string;
  /** Both are null for a command that was run on the server. */
  editorName: string | null;
  editorEmail: string | null;
  action: AuditAction;
  /** What was acted on, as it was called at the time. */
  subject: string;
  kind: ContentKind | null;
  itemId: string | null;
}
