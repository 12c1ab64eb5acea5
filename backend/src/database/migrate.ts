import fs from "node:fs/promises";
import path from "node:path";
import { FileMigrationProvider, Migrator } from "kysely/migration";
import type { Database } from "./database.ts";

const MIGRATION_FOLDER = path.join(import.meta.dirname, "../../migrations");

/**
 * Runs the migrations that have not run yet, all of them unless `lastName` is given.
 * Kysely holds a lock and one transaction meanwhile, so processes may start together or be killed halfway.
 */
export async function migrate(database: Database, lastName?: string): Promise<void> {
  const migrator = new Migrator({
    db: database.withoutPlugins(),
    provider: new FileMigrationProvider({ fs, path, migrationFolder: MIGRATION_FOLDER }),
  });
  const { error } = await (lastName ? migrator.migrateTo(lastName) : migrator.migrateToLatest());
  if (error) throw new Error("The database could not be migrated.", { cause: error });
}
