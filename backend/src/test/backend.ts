import { createThrowAwayDatabase } from "@machiayumi/dev/server/databases.ts";
import type { FastifyInstance } from "fastify";
import { sql } from "kysely";
import { beforeAll, beforeEach } from "vitest";
import type { Database } from "../database/database.ts";
import { openDatabase } from "../database/open-database.ts";
import type { ServerParts } from "../parts.ts";
import { buildServer } from "../server.ts";
import { readSettings, type Settings } from "../settings.ts";
import { createTestClock } from "./clock.ts";

export interface TestBackend extends ServerParts {
  clock: ReturnType<typeof createTestClock>;
  server: FastifyInstance;
  logLines: string[];
}

async function emptyTables(database: Database): Promise<void> {
  const { rows } = await sql<{ tablename: string }>`
    select tablename from pg_tables
    where schemaname = 'public' and tablename not like 'kysely%' and pg_relation_size(format('%I.%I', schemaname, tablename)) > 0
  `.execute(database);
  if (rows.length === 0) return;
  await sql`truncate ${sql.join(rows.map(({ tablename }) => sql.id(tablename)))} cascade`.execute(database);
}

/**
 * Call once at the top of a test file. The file gets a migrated database of its own, and each test gets that database
 * emptied, a new clock and a new server. Read the result's fields inside tests and hooks.
 */
export function setUpBackend(settings: Partial<Settings> = {}): TestBackend {
  const backend = {} as TestBackend;
  let databaseUrl: string;

  beforeAll(async () => {
    const { url, drop } = await createThrowAwayDatabase();
    databaseUrl = url;
    backend.database = await openDatabase(url);
    return async () => {
      await backend.database.destroy();
      await drop();
    };
  });

  beforeEach(async ({ onTestFailed }) => {
    await emptyTables(backend.database);
    const logLines: string[] = [];
    onTestFailed(() => console.error(logLines.filter((line) => line.includes('"err"')).join("")));
    backend.logLines = logLines;
    backend.log = { level: "info", stream: { write: (line) => logLines.push(line) } };
    backend.settings = { ...readSettings({ DATABASE_URL: databaseUrl }), ...settings };
    backend.clock = createTestClock();
    backend.server = await buildServer(backend);
    return () => backend.server.close();
  });

  return backend;
}
