import type { Database } from "@machiayumi/backend/database/database";
import { expect, type Office } from "./office.ts";

/** The sample town's ended campaign. */
export const READY_TO_DRAW = "/participation/c4";

/** Fills in the draw's form, which must be showing, and returns the places drawn. */
export async function holdDraw(office: Office, winners: string, reserves: string) {
  const { draw, result } = office.texts.participation;
  await office.field(draw.winnerCount).fill(winners);
  await office.field(draw.reserveCount).fill(reserves);
  await office.confirm(draw.hold);
  const places = office.page.getByRole("list", { name: result.title }).getByRole("listitem");
  await expect(places.first()).toBeVisible();
  return places;
}

/** The product cannot undo a draw, so the tests put the sample town back themselves. */
export async function undoDecisions(database: Database): Promise<void> {
  for (const table of ["drawPlaces", "draws", "setAsideEntries"] as const) await database.deleteFrom(table).execute();
  await database.updateTable("walkers").set({ excludedAt: null }).where("excludedAt", "is not", null).execute();
  await database.updateTable("reviewFlags").set({ dismissedAt: null }).execute();
}
