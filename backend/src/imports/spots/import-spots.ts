import { hash } from "node:crypto";
import { NEW_LIST, type SpotImportOptions, type SpotImportReport } from "@machiayumi/contract/admin/imports";
import { recordAudit, type Actor } from "../../audit/record.ts";
import { findManyContent } from "../../content/queries.ts";
import { saveManyContent, withContentLock } from "../../content/store.ts";
import type { Database } from "../../database/database.ts";
import { ImportRefused } from "../refusal.ts";
import { excerpt } from "../wording.ts";
import { traitsOf, type Traits } from "./likeness.ts";
import { loadLists, saveList, summariseLists, type ListEntry, type ListSource, type StoredList } from "./list-store.ts";
import { matchRows } from "./match-rows.ts";
import { planRows, type KnownSpot } from "./plan-rows.ts";
import type { SpotList } from "./read-spot-list.ts";
import { recogniseList } from "./recognise-list.ts";

function chooseList(lists: StoredList[], source: ListSource, incoming: Traits[], choice: SpotImportOptions["list"]) {
  if (choice === NEW_LIST) return undefined;
  if (choice === undefined) return recogniseList(lists, source, incoming);
  const chosen = lists.find(({ id }) => id === choice);
  if (!chosen) throw new ImportRefused({ reason: "unknown_list", value: String(choice) });
  return chosen;
}

async function loadKnownSpots(database: Database, entries: ListEntry[]): Promise<KnownSpot[]> {
  const ids = entries.map(({ spotId }) => spotId);
  const spots = new Map((await findManyContent(database, "spots", ids)).map((spot) => [spot.item.id, spot]));
  return entries.flatMap((entry) => {
    const spot = spots.get(entry.spotId);
    return spot ? [{ ...entry, ...spot }] : [];
  });
}

/** A spot whose row was skipped is still in the file. */
function absentSpots(unmatched: KnownSpot[], skipped: SpotList["skipped"]): SpotImportReport["absent"] {
  const skippedNames = new Set(skipped.map(({ name }) => name));
  return unmatched
    .filter(({ status, listing }) => status === "published" && !skippedNames.has(excerpt(listing.name)))
    .map(({ item }) => ({ id: item.id, name: item.name }));
}

async function planImport(database: Database, file: SpotList, options: SpotImportOptions, now: number) {
  const { fileName, layout, skipped, obstacle } = file;
  const labels = layout.headings.map(({ label }) => label).filter(Boolean);
  const source = { fileName, category: options.category, headerHash: hash("sha256", labels.sort().join("\n")) };
  const incoming = traitsOf(file.rows);

  const lists = await loadLists(database);
  const list = chooseList(lists, source, incoming, options.list);
  const knownSpots = await loadKnownSpots(database, list?.entries ?? []);
  const matches = matchRows(traitsOf(knownSpots), incoming);
  const matchedRows = file.rows.map((row, index) => ({ ...row, known: knownSpots[matches.get(index) ?? -1] }));
  const { rows, writes, entries } = planRows(matchedRows, options, now);

  const matched = new Set(matches.values());
  const unmatched = knownSpots.filter((_, index) => !matched.has(index));
  const report: SpotImportReport = {
    layout,
    obstacle,
    rows,
    skipped,
    absent: obstacle ? [] : absentSpots(unmatched, skipped),
    listId: list?.id,
    lists: await summariseLists(database),
  };
  return { report, writes, list: { ...source, id: list?.id, importedAt: new Date(now), entries } };
}

/** What `importSpots` would do. */
export async function previewSpots(database: Database, file: SpotList, options: SpotImportOptions, now: number) {
  return (await planImport(database, file, options, now)).report;
}

/** Plans again under the lock, so an edit made since the preview is kept and a second click adds nothing. */
export async function importSpots(
  database: Database,
  actor: Actor,
  file: SpotList,
  options: SpotImportOptions,
): Promise<SpotImportReport> {
  if (file.obstacle) throw new ImportRefused(file.obstacle);

  return withContentLock(database, async (transaction) => {
    const { report, writes, list } = await planImport(transaction, file, options, actor.now);
    if (writes.length > 0) await saveManyContent(transaction, "spots", writes, actor.now);
    await saveList(transaction, list);
    await recordAudit(transaction, actor, { action: "spots_imported", subject: file.fileName });
    return report;
  });
}
