import type { Database, Sql, SqlConnection, Table } from "@/services/database";
import { createQueue } from "@/utils/one-at-a-time";
import { createEmitter } from "@/utils/signal";
import { MIGRATIONS } from "./migrations";

async function atomically<Result>(connection: SqlConnection, work: () => Promise<Result>): Promise<Result> {
  await connection.exec("BEGIN IMMEDIATE");
  try {
    const result = await work();
    await connection.exec("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and the first error is the one to report.
    await connection.exec("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

async function prepare(connection: SqlConnection): Promise<void> {
  await connection.exec("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON");
  const [row] = await connection.all<{ user_version: number }>("PRAGMA user_version", []);
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < (row?.user_version ?? 0)) continue;
    await atomically(connection, () => connection.exec(`${migration}; PRAGMA user_version = ${index + 1}`));
  }
}

async function erase(connection: SqlConnection): Promise<void> {
  const tables = await connection.all<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
  await atomically(connection, () => connection.exec(tables.map(({ name }) => `DELETE FROM ${name}`).join(";")));
  await connection.exec("VACUUM; PRAGMA wal_checkpoint(TRUNCATE)");
}

function sqlOn(connection: SqlConnection, onWritten: (table: Table) => void): Sql {
  return {
    read: (sql, params = []) => connection.all(sql, params),
    async write(table, sql, params = []) {
      const changed = await connection.run(sql, params);
      if (changed > 0) onWritten(table);
      return changed;
    },
  };
}

/**
 * One connection, opened and migrated on first use, behind one queue that the screens and the background tasks share.
 * Without the queue, a transaction would take in whatever else ran while it was open.
 */
export function createDatabase(open: () => Promise<SqlConnection>): Database {
  const enqueue = createQueue();
  const changes = createEmitter<Table>();
  let opened: SqlConnection | undefined;
  let prepared = false;

  function inTurn<Result>(work: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    return enqueue(async () => {
      opened ??= await open();
      if (!prepared) await prepare(opened);
      prepared = true;
      return work(opened);
    });
  }

  return {
    read: (sql, params = []) => inTurn((connection) => connection.all(sql, params)),
    write: (table, sql, params) => inTurn((connection) => sqlOn(connection, changes.emit).write(table, sql, params)),
    transaction: (work) =>
      inTurn(async (connection) => {
        const written = new Set<Table>();
        const result = await atomically(connection, () => work(sqlOn(connection, (table) => written.add(table))));
        written.forEach(changes.emit);
        return result;
      }),
    erase: () => inTurn(erase),
    onChange: changes.subscribe,
  };
}
