import { sql } from "kysely";
import { SetupError } from "../run-program.ts";
import { callFunction, connectDatabase, type Database, pingDatabase } from "./database.ts";
import { migrate } from "./migrate.ts";
import { unreachableDatabase } from "./outage.ts";

/** A PostgreSQL that was installed without a locale makes SQL_ASCII databases, where no content can be saved. */
async function checkEncoding(database: Database): Promise<void> {
  const encoding = await callFunction(database, sql<string>`current_setting('server_encoding')`);
  if (encoding !== "UTF8") {
    throw new SetupError(`The database is in ${encoding}: make it with createdb --template=template0 --encoding=UTF8.`);
  }
}

/** How every entry point gets its database: connected, checked and migrated. */
export async function openDatabase(url: string): Promise<Database> {
  const database = connectDatabase(url);
  await pingDatabase(database).catch((error: unknown) => {
    throw unreachableDatabase(error);
  });
  await checkEncoding(database);
  await migrate(database);
  return database;
}
