import type { Notice } from "@machiayumi/contract";
import type { Sql } from "@/services/database";

// Notices pile up over the years, and Home needs the text of only one.

export async function findLatestNotice(sql: Sql): Promise<Notice | null> {
  const [row] = await sql.read<{ item: string }>(
    "SELECT item FROM content WHERE kind = 'notices' ORDER BY item ->> 'publishedAt' DESC, id LIMIT 1",
  );
  return row ? (JSON.parse(row.item) as Notice) : null;
}

export async function listNoticeIds(sql: Sql): Promise<string[]> {
  const [row] = await sql.read<{ ids: string }>(
    "SELECT json_group_array(id) AS ids FROM content WHERE kind = 'notices'",
  );
  return JSON.parse(row?.ids ?? "[]") as string[];
}
