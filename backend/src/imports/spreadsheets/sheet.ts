import { IMPORT_LIMITS } from "@machiayumi/contract/admin/imports";
import { ImportRefused } from "../refusal.ts";

export interface Row {
  /** As a spreadsheet shows it, counting from 1. */
  number: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  hidden: boolean;
  /** Only those that hold something. */
  rows: Row[];
}

const MOST_ROWS_WITH_HEADER = IMPORT_LIMITS.rows + IMPORT_LIMITS.headerRow;
/** Excel can save blank rows all the way down to here. */
const LAST_SPREADSHEET_ROW = 1_048_576;
const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
const LINE_BREAK = /\r\n?|[\v\f]/g;

function cleanCell(cell: string): string {
  return cell && cell.replace(INVISIBLE, "").replace(LINE_BREAK, "\n").trim();
}

/** Adds a row unless it is blank, and refuses as soon as the sheet is past a limit. */
export function addRow(sheet: Sheet, number: number, rawCells: string[]): void {
  const cleaned = rawCells.map(cleanCell);
  const width = cleaned.findLastIndex(Boolean) + 1;
  if (width > IMPORT_LIMITS.columns) {
    throw new ImportRefused({ reason: "too_many_columns", at: number, limit: IMPORT_LIMITS.columns });
  }
  if (width > 0) sheet.rows.push({ number, cells: cleaned.slice(0, width) });
  if (sheet.rows.length > MOST_ROWS_WITH_HEADER || number > LAST_SPREADSHEET_ROW) {
    throw new ImportRefused({ reason: "too_many_rows", limit: IMPORT_LIMITS.rows });
  }
}
