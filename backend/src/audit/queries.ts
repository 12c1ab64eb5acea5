import type { AuditLine, AuditQuery } from "@machiayumi/contract/admin/audit";
import type { Paged } from "@machiayumi/contract/admin/paging";
import { sql } from "kysely";
import { holdsEveryWord, pageOf } from "../admin/paging.ts";
import type { Database } from "../database/database.ts";

const searchText = sql`lower(normalize(concat_ws(' ', editor_name, editor_email, subject), nfkc))`;

export async function listAuditLines(
  database: Database,
  { page, search, action }: AuditQuery,
): Promise<Paged<AuditLine>> {
  let query = database.selectFrom("auditLog").selectAll().orderBy("id", "desc");
  if (action) query = query.where("action", "=", action);
  if (search) query = query.where(holdsEveryWord(searchText, search));

  const { rows, total } = await pageOf(query, page);
  return { rows: rows.map((line) => ({ ...line, at: line.at.toISOString() })), total };
}
