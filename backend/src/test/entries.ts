import { parse } from "csv-parse/sync";
import type { LightMyRequestResponse } from "fastify";
import type { TestBackend } from "./backend.ts";
import { addWalker } from "./walkers.ts";

/** Campaign dates whose entry closed the day before `TODAY`. */
export const JUST_CLOSED = { startsAt: "2027-02-01", endsAt: "2027-03-02" };

/** Stores a walker with an entry, a second later than the one before, and returns the entry with their phone. */
export async function addEntrant(backend: TestBackend, fields: Record<string, string> = {}, campaignId = "c1") {
  const { database, clock } = backend;
  const phone = await addWalker(backend);
  clock.advance(1000);
  const entry = await database
    .insertInto("entries")
    .values({ walkerId: phone.walkerId, campaignId, fields: JSON.stringify(fields), enteredAt: new Date(clock.now()) })
    .returning(["id", "receipt"])
    .executeTakeFirstOrThrow();
  return { ...entry, phone };
}

/** An export's rows, each by its headings. */
export function csvRecords({ rawPayload }: LightMyRequestResponse) {
  return parse<Record<string, string>>(rawPayload, { bom: true, columns: true });
}
