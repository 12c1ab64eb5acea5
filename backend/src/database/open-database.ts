import fs from "node:fs/promises";
import path from "node:path";
import { FileMigrationProvider, Migrator } from "kysely/migration";
import { connectDatabase, type Database, pingDatabase } from "./database.ts";
import { unreachableDatabase } from "./outage.ts";

const MIGRATION_FOLDER = path.join(import.meta.dirname, "../../migrations");

/** Kysely holds a lock and one transaction meanwhile, so processes may start together or be killed halfway. */
async function migrate(database: Database): Promise<void> {
  const { error } = await new Migrator({
    db: database.withoutPlugins(),
    provider: new FileMigrationProvider({ fs, path, migrationFolder: MIGRATION_FOLDER }),
    allowUnorderedMigrations: true,
  }).migrateToLatest();
  if (error) throw new Error("The database could not be migrated.", { cause: error });
}

/** How every entry point gets its database: connected, checked and migrated. */
export async function openDatabase(url: string): Promise<Database> {
  const database = connectDatabase(url);
  await pingDatabase(database).catch((error: unknown) => {
    throw unreachableDatabase(error);
  });
  await migrate(database);
  return database;
}
