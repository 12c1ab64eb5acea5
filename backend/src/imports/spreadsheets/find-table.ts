import {
  IMPORT_LIMITS,
  REQUIRED_COLUMNS,
  type Refusal,
  type SpotImportOptions,
  type TableLayout,
} from "@machiayumi/contract/admin/imports";
import { ImportRefused } from "../refusal.ts";
import { excerpt } from "../wording.ts";
import { headerScore } from "./column-names.ts";
import { mapColumns } from "./map-columns.ts";
import type { Row, Sheet } from "./sheet.ts";

export type LayoutChoices = Pick<SpotImportOptions, "sheet" | "headerRow" | "columns">;

interface Table {
  layout: TableLayout;
  body: Row[];
  obstacle?: Refusal;
}

const EXAMPLE_OR_GUIDE_SHEET = /例|サンプル|見本|説明|注意|要領|項目定義|sample|example|readme/i;

function widthOf(rows: Row[]): number {
  return rows.reduce((width, { cells }) => Math.max(width, cells.length), 0);
}

/** A blank heading takes the one above it, which is where a cell merged over two rows keeps its text. */
function labelsAt(rows: Row[], headerRow: number): string[] {
  const headerRows = rows.filter(({ number }) => number === headerRow || number === headerRow - 1);
  return Array.from(
    { length: widthOf(headerRows) },
    (_, column) => headerRows.map(({ cells }) => cells[column]).findLast(Boolean) ?? "",
  );
}

function findHeaderRow({ rows }: Sheet): number {
  const top = rows.filter(({ number }) => number <= IMPORT_LIMITS.headerRow);
  const scored = top
    .filter(({ cells }) => cells.filter(Boolean).length > 1)
    .map(({ number }) => ({ number, score: headerScore(labelsAt(top, number)) }));
  return scored.sort((a, b) => b.score - a.score)[0]?.number ?? 1;
}

function readTable(sheet: Sheet, { headerRow = findHeaderRow(sheet), columns = {} }: LayoutChoices) {
  const body = sheet.rows.filter(({ number }) => number > headerRow);
  const labels = labelsAt(sheet.rows, headerRow);
  const headings = Array.from({ length: widthOf(sheet.rows) }, (_, column) => ({
    label: labels[column] ?? "",
    sample: excerpt(body.find(({ cells }) => cells[column])?.cells[column] ?? ""),
  }));
  return { headerRow, headings, body, ...mapColumns(headings, body, columns) };
}

function holdsSpots(sheet: Sheet): boolean {
  const { headings, columns } = readTable(sheet, {});
  return REQUIRED_COLUMNS.every((field) => headings[columns[field] ?? -1]?.sample);
}

/** Finds the sheet, the header row and the columns, except where the editor has chosen them. */
export function findTable(allSheets: Sheet[], choices: LayoutChoices): Table {
  const sheets = allSheets.filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) throw new ImportRefused({ reason: "empty_file" });

  const ordinary = sheets.filter(({ name, hidden }) => !hidden && !EXAMPLE_OR_GUIDE_SHEET.test(name));
  const withSpots = ordinary.filter(holdsSpots);
  const sheetName = choices.sheet ?? [...withSpots, ...ordinary, ...sheets][0]?.name;
  const sheet = sheets.find(({ name }) => name === sheetName);
  if (!sheet) throw new ImportRefused({ reason: "unknown_sheet", value: sheetName });

  const { body, obstacle, ...layout } = readTable(sheet, choices);
  if (body.length > IMPORT_LIMITS.rows) throw new ImportRefused({ reason: "too_many_rows", limit: IMPORT_LIMITS.rows });

  const summaries = sheets.map((each) => ({ name: each.name, holdsSpots: withSpots.includes(each) }));
  return { layout: { ...layout, sheet: sheet.name, sheets: summaries }, body, obstacle };
}
