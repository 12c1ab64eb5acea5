import { DatabaseSync } from "node:sqlite";
import type { SqlConnection, SqlValue } from "@/services/database";

export function openNodeSqlite(path = ":memory:"): SqlConnection {
  const sqlite = new DatabaseSync(path);
  return {
    exec: async (script) => sqlite.exec(script),
    // The rows are copied because Node makes them without a prototype.
    all: async <Row>(sql: string, params: SqlValue[]) =>
      Array.from(sqlite.prepare(sql).all(...params), (row) => ({ ...row }) as Row),
    run: async (sql, params) => Number(sqlite.prepare(sql).run(...params).changes),
  };
}
