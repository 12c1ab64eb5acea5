import type { Unsubscribe } from "@/utils/signal";

export type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface SqlConnection {
  exec: (script: string) => Promise<void>;
  all: <Row>(sql: string, params: SqlValue[]) => Promise<Row[]>;
  /** Resolves to the number of rows changed. */
  run: (sql: string, params: SqlValue[]) => Promise<number>;
}

export type Table =
  | "campaign_progress"
  | "content"
  | "custom_spots"
  | "daily_steps"
  | "notice_marks"
  | "rankings"
  | "stored_values"
  | "unlocked_photos"
  | "walk_filters"
  | "walk_points"
  | "walker"
  | "walks";

/** The database, or a transaction in it. */
export interface Sql {
  read: <Row>(sql: string, params?: SqlValue[]) => Promise<Row[]>;
  /** `table` is the one written, so that the screens showing it read again. Resolves to the number of rows changed. */
  write: (table: Table, sql: string, params?: SqlValue[]) => Promise<number>;
}

export interface Database extends Sql {
  /** `work` must use the `sql` it is given: everything else waits until it has finished. */
  transaction: <Result>(work: (sql: Sql) => Promise<Result>) => Promise<Result>;
  /** Empties every table, and leaves nothing of their rows in the file. */
  erase: () => Promise<void>;
  onChange: (listener: (table: Table) => void) => Unsubscribe;
}
