import { sql } from "kysely";
import { expect, it } from "vitest";
import { callFunction, inTransaction } from "../../database/database.ts";
import { setUpBackend } from "../../test/backend.ts";
import { addWalker } from "../../test/walkers.ts";
import { findEntryFacts } from "../queries.ts";

const backend = setUpBackend();

it.each(["entries", "checkins"])("never scans all the %s, though the table was last seen empty", async (table) => {
  const { walkerId } = await addWalker(backend);
  await sql`vacuum analyze ${sql.id(table)}`.execute(backend.database);

  const newScans = await inTransaction(backend.database, async (transaction) => {
    const scanCount = () => callFunction(transaction, sql`pg_stat_get_xact_numscans(${table}::regclass)`);
    const before = await scanCount();
    await findEntryFacts(transaction, { walkerId, campaignId: "c1" });
    return (await scanCount()) - before;
  });

  expect(newScans).toBe(0);
});
