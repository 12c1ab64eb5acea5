import { openDatabase } from "@machiayumi/backend/database/open-database";
import { ensureDevDatabase } from "./databases.ts";
import { seedSampleTown } from "./seeding/sample-town.ts";

export async function seedDevDatabase(): Promise<void> {
  const database = await openDatabase(await ensureDevDatabase());
  console.log("Loading the sample town…");
  await seedSampleTown(database, Date.now());
  await database.destroy();
}
