import type { Sql } from "@/services/database";

export interface StoredValue<Value> {
  key: string;
  get: (sql: Sql) => Promise<Value>;
  set: (sql: Sql, value: Value) => Promise<void>;
}

/** A small JSON value that needs no table of its own. */
export function storedValue<Value>(key: string, initial: Value): StoredValue<Value> {
  return {
    key,
    async get(sql) {
      const [row] = await sql.read<{ value: string }>("SELECT value FROM stored_values WHERE key = ?", [key]);
      return row ? (JSON.parse(row.value) as Value) : initial;
    },
    async set(sql, value) {
      await sql.write(
        "stored_values",
        `INSERT INTO stored_values (key, value) VALUES (?, ?)
         ON CONFLICT DO UPDATE SET value = excluded.value WHERE value <> excluded.value`,
        [key, JSON.stringify(value)],
      );
    },
  };
}
