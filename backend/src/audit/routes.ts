import { auditQuerySchema } from "@machiayumi/contract/admin/audit";
import type { Routes } from "../parts.ts";
import { listAuditLines } from "./queries.ts";

export const auditRoutes: Routes = async (server, { database }) => {
  server.get("/audit", { schema: { querystring: auditQuerySchema } }, ({ query }) => listAuditLines(database, query));
};
