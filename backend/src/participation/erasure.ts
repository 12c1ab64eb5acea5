import { addDays, cityDateOf, ENTRY_GRACE_DAYS, ENTRY_RETENTION_DAYS, startOfCityDay } from "@machiayumi/contract";
import { erasureDate } from "@machiayumi/contract/admin/participation";
import { selectContent } from "../content/queries.ts";
import { type Database, inTransaction } from "../database/database.ts";
import { recurringJob } from "../jobs/job.ts";
import { auditCampaign } from "./campaigns.ts";

/** Erases what entrants typed, in withdrawn campaigns too. Receipts, counts and the order drawn remain. */
export async function eraseDueEntries(database: Database, now: number): Promise<void> {
  const today = cityDateOf(now);
  // A campaign that is really due has no entry this late. One that has was given a mistyped end date, and waits.
  const tooRecentFrom = new Date(startOfCityDay(addDays(today, ENTRY_GRACE_DAYS + 1 - ENTRY_RETENTION_DAYS)));

  const campaigns = (await selectContent(database, "campaigns").execute()).map(({ item }) => item);
  for (const campaign of campaigns.filter((each) => erasureDate(each) <= today)) {
    await inTransaction(database, async (transaction) => {
      const recentEntries = transaction
        .selectFrom("entries")
        .select("id")
        .where("campaignId", "=", campaign.id)
        .where("enteredAt", ">=", tooRecentFrom);
      const { numUpdatedRows } = await transaction
        .updateTable("entries")
        .set({ fields: null })
        .where("campaignId", "=", campaign.id)
        .where("fields", "is not", null)
        .where((where) => where.not(where.exists(recentEntries)))
        .executeTakeFirstOrThrow();
      if (numUpdatedRows > 0) await auditCampaign(transaction, { editor: null, now }, "entries_erased", campaign);
    });
  }
}

export const eraseEntryDetails = recurringJob("erase-entry-details", "0 * * * *", ({ database, clock }) =>
  eraseDueEntries(database, clock.now()),
);
