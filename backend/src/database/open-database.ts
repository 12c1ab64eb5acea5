import { connectDatabase, type Database, pingDatabase } from "./database.ts";
import { migrate } from "./migrate.ts";
import { unreachableDatabase } from "./outage.ts";

/** How every entry point gets its database: connected, checked and migrated. */
export async function openDatabase(url: string): Promise<Database> {
  const database = connectDatabase(url);
  await pingDatabase(database).catch((error: unknown) => {
    throw unreachableDatabase(error);
  });
  await migrate(database);
  return database;
}
