import type { AuditLine } from "@machiayumi/contract/admin/audit";
import type { GeneratedAlways } from "kysely";

declare module "../database/database.ts" {
  interface Tables {
    auditLog: Omit<AuditLine, "id" | "at"> & { id: GeneratedAlways<number>; at: Date };
  }
}
