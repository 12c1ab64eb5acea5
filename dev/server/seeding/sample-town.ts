import { type Database, withLock } from "@machiayumi/backend/database/database";
import { addEditor, findAccount } from "@machiayumi/backend/editors/accounts";
import { SetupError } from "@machiayumi/backend/run-program";
import { sql } from "kysely";
import { TEST_EDITOR } from "../../sample-town/editors.ts";
import { seedContent } from "./content.ts";
import { seedParticipation } from "./participation.ts";
import { addSampleWalkers, hasSampleWalkers, topUpSteps } from "./walkers.ts";

async function assertEmpty(database: Database): Promise<void> {
  const anyRow = sql`select from walkers union all select from content_items union all select from editors limit 1`;
  if ((await anyRow.execute(database)).rows.length > 0) {
    throw new SetupError("This database holds data that is not the sample town's: set DATABASE_URL to an empty one.");
  }
}

/** Loads the sample town into an empty database, or brings an earlier load up to date. All or nothing. */
export function seedSampleTown(database: Database, now: number): Promise<void> {
  return withLock(database, "seed", async (transaction) => {
    if (await hasSampleWalkers(transaction)) {
      await topUpSteps(transaction, now);
    } else {
      await assertEmpty(transaction);
      await addSampleWalkers(transaction, now);
    }
    await seedContent(transaction, now);
    await seedParticipation(transaction, now);
    if (!(await findAccount(transaction, TEST_EDITOR.email))) {
      await addEditor(transaction, { editor: null, now }, TEST_EDITOR);
    }
  });
}
