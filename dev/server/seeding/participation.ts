import { selectContent } from "@machiayumi/backend/content/queries";
import type { Database } from "@machiayumi/backend/database/database";
import { walkerIdOf } from "@machiayumi/backend/walkers/walker-id";
import type { Campaign } from "@machiayumi/contract";
import { sampleParticipants } from "../../sample-town/participation.ts";

async function replaceParticipation(database: Database, campaign: Campaign, now: number): Promise<void> {
  const campaignId = campaign.id;
  const participants = sampleParticipants(campaign, now).map((each) => ({ ...each, walkerId: walkerIdOf(each.key) }));
  const checkins = participants.flatMap(({ walkerId, stamps }) =>
    stamps.map(({ spotId, at }) => ({ walkerId, campaignId, spotId, checkedInAt: new Date(at) })),
  );
  const entries = participants.flatMap(({ walkerId, entry }) =>
    entry ? { walkerId, campaignId, fields: JSON.stringify(entry.fields), enteredAt: new Date(entry.enteredAt) } : [],
  );

  const walkerIds = participants.map(({ walkerId }) => walkerId);
  for (const table of ["checkins", "entries"] as const) {
    await database.deleteFrom(table).where("campaignId", "=", campaignId).where("walkerId", "in", walkerIds).execute();
  }
  if (checkins.length > 0) await database.insertInto("checkins").values(checkins).execute();
  if (entries.length > 0) await database.insertInto("entries").values(entries).execute();
}

/** Gives the campaigns stamps and entries that fit their dates. One that staff have worked on stays as it is. */
export async function seedParticipation(database: Database, now: number): Promise<void> {
  const workedOn = database
    .selectFrom("auditLog")
    .select("itemId")
    .where("kind", "=", "campaigns")
    .where("itemId", "is not", null);
  const untouched = await selectContent(database, "campaigns").where("id", "not in", workedOn).execute();
  for (const { item } of untouched) await replaceParticipation(database, item, now);
}
