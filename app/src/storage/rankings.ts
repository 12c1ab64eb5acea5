import type { Period, Ranking } from "@machiayumi/contract";
import type { Sql } from "@/services/database";

export interface CachedRanking extends Ranking {
  fetchedAt: number;
}

export async function findRanking(sql: Sql, period: Period): Promise<CachedRanking | null> {
  const [row] = await sql.read<{ ranking: string; fetchedAt: number }>(
    "SELECT ranking, fetched_at AS fetchedAt FROM rankings WHERE period = ?",
    [period],
  );
  return row ? { ...(JSON.parse(row.ranking) as Ranking), fetchedAt: row.fetchedAt } : null;
}

export async function saveRanking(sql: Sql, ranking: Ranking, fetchedAt: number): Promise<void> {
  await sql.write("rankings", "REPLACE INTO rankings (period, ranking, fetched_at) VALUES (?, ?, ?)", [
    ranking.period,
    JSON.stringify(ranking),
    fetchedAt,
  ]);
}
