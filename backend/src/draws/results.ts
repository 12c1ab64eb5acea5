import type { Campaign, Language } from "@machiayumi/contract";
import { type DrawPlace, type DrawResult, isWinning } from "@machiayumi/contract/admin/draws";
import { rowsBefore } from "@machiayumi/contract/admin/paging";
import type { CsvRows } from "../admin/csv.ts";
import type { Database } from "../database/database.ts";
import { problem } from "../http/problem.ts";
import { CSV_WORDS } from "../participation/csv-words.ts";
import { selectEntries } from "../participation/entries.ts";
import { entryColumns } from "../participation/entry-csv.ts";
import { withOutcomes } from "./outcomes.ts";
import "./tables.ts";

export function findDraw(database: Database, campaignId: string) {
  return database
    .selectFrom("draws")
    .select(["winnerCount", "candidateCount", "drawnAt", "drawnBy"])
    .where("campaignId", "=", campaignId)
    .executeTakeFirst();
}

/** The draw with all its places, as they stand now. */
export async function getDraw(database: Database, campaignId: string) {
  const draw = await findDraw(database, campaignId);
  if (!draw) throw problem("not_found", "The campaign's draw has not been held.");

  const stored = database.selectFrom("drawPlaces").select("entryId").where("campaignId", "=", campaignId);
  const [order, entries] = await Promise.all([
    stored.select("position").orderBy("position").execute(),
    selectEntries(database, campaignId).where("id", "in", stored).execute(),
  ]);
  const entriesById = new Map<string | null, DrawPlace["entry"]>(entries.map((entry) => [entry.id, entry]));
  const places = order.map(({ position, entryId }) => ({ position, entry: entriesById.get(entryId) ?? null }));
  return { ...draw, places: withOutcomes(places, draw.winnerCount) };
}

export async function getDrawResult(database: Database, campaignId: string, page: number): Promise<DrawResult> {
  const { places, drawnAt, ...draw } = await getDraw(database, campaignId);
  return {
    ...draw,
    drawnAt: drawnAt.toISOString(),
    currentWinners: places.filter(isWinning).length,
    currentReserves: places.filter(({ outcome }) => outcome === "reserve").length,
    places: { rows: places.slice(rowsBefore(page), rowsBefore(page + 1)), total: places.length },
  };
}

/** Only those who get a prize, so that the file can go straight to address labels. */
export function winnerRows(campaign: Campaign, places: DrawPlace[], language: Language): CsvRows {
  const words = CSV_WORDS[language];
  const winners = places.filter(isWinning).flatMap(({ entry, ...place }) => (entry ? [{ ...entry, ...place }] : []));
  const { headings, cellsOf } = entryColumns(campaign, winners, language);
  return [
    [words.position, words.outcome, ...headings],
    ...winners.map((winner) => [winner.position, words.states[winner.outcome], ...cellsOf(winner)]),
  ];
}
