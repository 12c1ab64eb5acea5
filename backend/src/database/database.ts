import { CamelCasePlugin, Kysely, PostgresDialect, type RawBuilder, sql } from "kysely";
import pg from "pg";

/** Each domain adds its tables to this interface in its own tables.ts. Names are camelCase here and snake_case in SQL. */
export interface Tables {
  kyselyMigration: { name: string; timestamp: string };
}

/** The pool or a transaction. */
export type Database = Kysely<Tables>;

const POOL_SIZE = 16;
const CONNECT_TIMEOUT_MS = 5000;
const PROBE_SILENCE_AFTER_MS = 10_000;

const types = new pg.TypeOverrides();
// As a Date, a city date would shift with the server's time zone.
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);

/** Connects on first use. `destroy()` closes it. */
export function connectDatabase(url: string): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: PROBE_SILENCE_AFTER_MS,
    types,
  });
  // A lost connection fails its query, and the pool replaces it. Unheard, these events would also end the process.
  const ignore = () => undefined;
  pool.on("error", ignore);
  pool.on("connect", (client) => client.on("error", ignore));

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Joins the caller's transaction when `database` is one. */
export function inTransaction<Result>(
  database: Database,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.isTransaction ? work(database) : database.transaction().execute(work);
}

/** A transaction that waits its turn behind every other of the same name, in any server process. */
export function withLock<Result>(
  database: Database,
  name: string,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return inTransaction(database, async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
    return work(transaction);
  });
}

/** Calls an SQL function. Ours are defined in the migrations. */
export async function callFunction<Result>(database: Database, call: RawBuilder<Result>): Promise<Result> {
  const [row] = (await sql<{ result: Result }>`select ${call} as result`.execute(database)).rows;
  if (!row) throw new Error("A function call gave no row.");
  return row.result;
}

export async function pingDatabase(database: Database): Promise<void> {
  await sql`select 1`.execute(database);
}
