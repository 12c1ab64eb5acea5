import { isDeepStrictEqual } from "node:util";
import { newContentId } from "@machiayumi/contract/admin/content";
import type { ImportedRow, SpotImportOptions, SpotImportReport } from "@machiayumi/contract/admin/imports";
import type { StoredContent } from "../../content/queries.ts";
import type { ContentWrite } from "../../content/store.ts";
import { isOnCityMap } from "../bounds.ts";
import type { ListEntry } from "./list-store.ts";
import { changesBetween, mergeSpot, newSpot } from "./merge-spot.ts";
import type { ListedRow } from "./read-spot-list.ts";

/** A spot as it is now, with what its list last said about it. */
export type KnownSpot = StoredContent<"spots"> & ListEntry;

interface Plan extends Pick<SpotImportReport, "rows"> {
  writes: ContentWrite<"spots">[];
  entries: ListEntry[];
}

function describeRow({ row, listing, swapped }: ListedRow, changes: ImportedRow["changes"]): ImportedRow {
  const notes: ImportedRow["notes"] = [];
  if (swapped) notes.push("swapped");
  if (!isOnCityMap(listing)) notes.push("off_map");
  return { row, name: listing.name, lat: listing.lat, lng: listing.lng, changes, notes };
}

/** What each row does, and the least that must be written for it. */
export function planRows(
  rows: (ListedRow & { known?: KnownSpot })[],
  { category, publish }: SpotImportOptions,
  now: number,
): Plan {
  const plan: Plan = { rows: { new: [], updated: [], unchanged: [] }, writes: [], entries: [] };
  const updatedAt = new Date(now).toISOString();

  for (const listed of rows) {
    const { row, known } = listed;
    // A column that this copy lacks keeps what the last copy said.
    const listing = { ...known?.listing, ...listed.listing, category };
    const spotId = known?.spotId ?? newContentId();
    if (known?.row !== row || !isDeepStrictEqual(known.listing, listing)) plan.entries.push({ spotId, row, listing });

    if (!known) {
      plan.writes.push({ item: newSpot(spotId, listing, updatedAt), status: publish ? "published" : "draft" });
      plan.rows.new.push(describeRow(listed, []));
      continue;
    }
    const item = mergeSpot(known.item, known.listing, listing);
    const changes = changesBetween(known.item, item);
    if (changes.length > 0) plan.writes.push({ item, status: known.status });
    plan.rows[changes.length > 0 ? "updated" : "unchanged"].push(describeRow(listed, changes));
  }
  return plan;
}
