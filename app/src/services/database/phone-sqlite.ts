import { openDatabaseAsync } from "expo-sqlite";
import type { SqlConnection } from ".";

export async function openPhoneSqlite(): Promise<SqlConnection> {
  const sqlite = await openDatabaseAsync("machiayumi.db");
  return {
    exec: (script) => sqlite.execAsync(script),
    all: (sql, params) => sqlite.getAllAsync(sql, params),
    run: async (sql, params) => (await sqlite.runAsync(sql, params)).changes,
  };
}
