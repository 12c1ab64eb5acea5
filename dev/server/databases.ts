import { randomBytes } from "node:crypto";
import { connectDatabase, type Database, pingDatabase } from "@machiayumi/backend/database/database";
import { errorCode, unreachableDatabase } from "@machiayumi/backend/database/outage";
import { SetupError } from "@machiayumi/backend/run-program";
import { readSettings } from "@machiayumi/backend/settings";
import { type RawBuilder, sql } from "kysely";

const LOCAL_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/machiayumi_dev";
const NO_SUCH_DATABASE = "3D000";
const NOT_PERMITTED = "42501";

/** The dev database. Tests and benchmarks make their own on the same server. */
export function devDatabaseUrl(): string {
  return process.env.DATABASE_URL ? readSettings(process.env).databaseUrl : LOCAL_DATABASE_URL;
}

function siblingUrl(name: string): string {
  const url = new URL(devDatabaseUrl());
  url.pathname = name;
  return url.href;
}

async function withDatabase(url: string, work: (database: Database) => Promise<unknown>): Promise<void> {
  const database = connectDatabase(url);
  await work(database.withoutPlugins()).finally(() => database.destroy());
}

async function runOnServer(statement: RawBuilder<unknown>): Promise<void> {
  try {
    await withDatabase(siblingUrl("postgres"), (database) => statement.execute(database));
  } catch (error) {
    if (errorCode(error) !== NOT_PERMITTED) throw unreachableDatabase(error);
    throw new SetupError("The PostgreSQL user in DATABASE_URL may not create databases: give it CREATEDB.");
  }
}

/** Creates the dev database when it is missing, and returns its address. */
export async function ensureDevDatabase(): Promise<string> {
  const url = devDatabaseUrl();
  try {
    await withDatabase(url, pingDatabase);
  } catch (error) {
    if (errorCode(error) !== NO_SUCH_DATABASE) throw unreachableDatabase(error);
    const name = decodeURIComponent(new URL(url).pathname.slice(1));
    await createDatabase(name);
  }
  return url;
}

function createDatabase(name: string): Promise<void> {
  return runOnServer(sql`create database ${sql.id(name)} template template0 encoding 'UTF8'`);
}

/** An empty database, not yet migrated. */
export async function createThrowAwayDatabase() {
  const name = `machiayumi_test_${randomBytes(6).toString("hex")}`;
  await createDatabase(name);
  return { url: siblingUrl(name), drop: () => runOnServer(sql`drop database ${sql.id(name)} with (force)`) };
}
