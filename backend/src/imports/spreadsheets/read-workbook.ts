import { IMPORT_LIMITS } from "@machiayumi/contract/admin/imports";
import { strFromU8 } from "fflate";
import readXlsxFile, { type Row as WorkbookRow } from "read-excel-file/universal";
import { unzip } from "../files/zip.ts";
import { asRefusal, ImportRefused } from "../refusal.ts";
import { addRow, type Sheet } from "./sheet.ts";

const ROW_TAG = /<(?:\w+:)?row\b[^<>]*?\sr=["'](\d+)/g;
const FILLED_CELL_TAG = /<(?:\w+:)?c\b[^<>]*?\sr=["']([A-Z]+)(\d+)["'][^<>/]*>/g;
const SHEET_TAG = /<(?:\w+:)?sheet\s[^<>]*>/g;

function columnNumber(letters: string): number {
  return Array.from(letters).reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** The reader fills in every cell up to the furthest one, so one stray value could exhaust the memory. */
function cellsSpanned(xml: string): number {
  let lastRow = 0;
  let height = 0;
  let width = 0;
  for (const [, row] of xml.matchAll(ROW_TAG)) lastRow = Math.max(lastRow, Number(row));
  for (const [, letters = "", row] of xml.matchAll(FILLED_CELL_TAG)) {
    height = Math.max(height, Number(row));
    width = Math.max(width, columnNumber(letters));
  }
  return Math.max(lastRow, height * width);
}

function cellText(cell: WorkbookRow[number]): string {
  return cell instanceof Date ? cell.toISOString().slice(0, "yyyy-mm-dd".length) : String(cell ?? "");
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  const parts = unzip(bytes, /\.xml$/);
  const workbook = parts["xl/workbook.xml"];
  if (!workbook) throw new ImportRefused({ reason: "not_a_table" });

  const cellCount = Object.values(parts).reduce((total, part) => total + cellsSpanned(strFromU8(part)), 0);
  if (cellCount > IMPORT_LIMITS.cells) {
    throw new ImportRefused({ reason: "too_many_cells", limit: IMPORT_LIMITS.cells });
  }

  const sheetTags = strFromU8(workbook).match(SHEET_TAG) ?? [];
  try {
    return (await readXlsxFile(bytes)).map(({ sheet: name, data }, index) => {
      const sheet: Sheet = { name, hidden: /\sstate=.(very)?hidden/i.test(sheetTags[index] ?? ""), rows: [] };
      data.forEach((cells, rowIndex) => addRow(sheet, rowIndex + 1, cells.map(cellText)));
      return sheet;
    });
  } catch (error) {
    throw asRefusal(error);
  }
}
