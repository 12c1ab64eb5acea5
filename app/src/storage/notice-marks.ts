import type { Notice } from "@machiayumi/contract";
import type { Sql } from "@/services/database";

// A notice has a mark once the walker knows of it. Marks outlive the notice, so a republished one is not new again.

export async function listReadIds(sql: Sql): Promise<string[]> {
  const [row] = await sql.read<{ ids: string }>(
    "SELECT json_group_array(notice_id) AS ids FROM notice_marks WHERE is_read",
  );
  return JSON.parse(row?.ids ?? "[]") as string[];
}

/** Oldest first. */
export async function listUnknownNotices(sql: Sql): Promise<Notice[]> {
  const rows = await sql.read<{ item: string }>(
    `SELECT item FROM content WHERE kind = 'notices' AND id NOT IN (SELECT notice_id FROM notice_marks)
     ORDER BY item ->> 'publishedAt'`,
  );
  return rows.map(({ item }) => JSON.parse(item) as Notice);
}

export async function markKnown(sql: Sql, noticeId: string): Promise<void> {
  await sql.write("notice_marks", "INSERT OR IGNORE INTO notice_marks (notice_id) VALUES (?)", [noticeId]);
}

export async function markAllKnown(sql: Sql): Promise<void> {
  await sql.write(
    "notice_marks",
    "INSERT OR IGNORE INTO notice_marks (notice_id) SELECT id FROM content WHERE kind = 'notices'",
  );
}

export async function markRead(sql: Sql, noticeIds: string[]): Promise<void> {
  await sql.write("notice_marks", "REPLACE INTO notice_marks (notice_id, is_read) SELECT value, 1 FROM json_each(?)", [
    JSON.stringify(noticeIds),
  ]);
}
