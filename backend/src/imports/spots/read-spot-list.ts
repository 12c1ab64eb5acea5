import { CONTENT_BODY_MAX_LENGTH, CONTENT_TITLE_MAX_LENGTH, isPlainText, type LatLng } from "@machiayumi/contract";
import {
  SPOT_COLUMNS,
  type ColumnMapping,
  type Refusal,
  type SkippedRow,
  type SpotColumn,
  type TableLayout,
} from "@machiayumi/contract/admin/imports";
import type { ImportFile } from "../files/import-file.ts";
import { findTable, type LayoutChoices } from "../spreadsheets/find-table.ts";
import { readSheets } from "../spreadsheets/read-sheets.ts";
import type { Row } from "../spreadsheets/sheet.ts";
import { excerpt } from "../wording.ts";
import { readPosition, readPositionPair } from "./read-position.ts";

/** What a list says about one spot. A text is left out where the list has no such column. */
export interface Listing extends LatLng {
  rowId: string;
  name: string;
  nameEn?: string;
  description?: string;
  descriptionEn?: string;
}

export interface ListedRow {
  row: number;
  swapped: boolean;
  listing: Listing;
}

export interface SpotList {
  fileName: string;
  layout: TableLayout;
  rows: ListedRow[];
  skipped: SkippedRow[];
  obstacle?: Refusal;
}

type Fields = Partial<Record<SpotColumn, string>>;

const MEANS_BLANK = /^([-‐−－―—–ー─]+|なし|無し|不明|null|nan|#?n\/a|#(ref|value|name)[!?])$/i;
const MEANS_SAME_AS_ABOVE = /^(〃|同上)$/;
const EXAMPLE_MARK = /^[(（【<＜※]?((記入|記載|入力|作成)?例|example)[\d０-９]?([)）】>＞:：]|$)/i;

function readFields({ cells }: Row, columns: ColumnMapping, above: Fields): Fields {
  const fields: Fields = {};
  for (const field of SPOT_COLUMNS) {
    const column = columns[field];
    if (typeof column !== "number") continue;
    const cell = cells[column] ?? "";
    fields[field] = MEANS_SAME_AS_ABOVE.test(cell) ? (above[field] ?? "") : cell.replace(MEANS_BLANK, "");
  }
  return fields;
}

/** Full-width forms and variant kanji stay, because they are part of how a place writes its name. */
function oneLine(text: string): string {
  return text.replace(/[^\S\u3000]+/g, " ");
}

function readRow({ number, cells }: Row, fields: Fields, isPair: boolean): ListedRow | SkippedRow {
  const { rowId = "", lat = "", lng = "", address, ...texts } = fields;
  const name = oneLine(texts.name ?? "");
  texts.nameEn &&= oneLine(texts.nameEn);
  if (address && !texts.description) texts.description = address;
  const skip = (cause: SkippedRow["cause"], value = "") => ({
    row: number,
    name: excerpt(name),
    cause,
    value: excerpt(value),
  });

  const exampleMark = [cells.find(Boolean) ?? "", rowId, name].find((text) => EXAMPLE_MARK.test(text));
  if (exampleMark) return skip("example", exampleMark);
  if (name === "") return skip("no_name");

  const reading = isPair ? readPositionPair(lat) : readPosition(lat, lng);
  if ("cause" in reading) return skip(reading.cause, isPair ? lat : `${lat}, ${lng}`);

  const titles = [name, texts.nameEn ?? "", rowId];
  const bodies = [texts.description ?? "", texts.descriptionEn ?? ""];
  const tooLong =
    titles.find(({ length }) => length > CONTENT_TITLE_MAX_LENGTH) ??
    bodies.find(({ length }) => length > CONTENT_BODY_MAX_LENGTH);
  if (tooLong) return skip("too_long", tooLong);
  const garbled = [...titles, ...bodies].find((text) => !isPlainText(text));
  if (garbled) return skip("bad_character", garbled);

  const { position, swapped } = reading;
  return { row: number, swapped, listing: { ...texts, rowId, name, ...position } };
}

export async function readSpotList(
  { name: fileName, bytes }: ImportFile,
  choices: LayoutChoices = {},
): Promise<SpotList> {
  const { layout, body, obstacle } = findTable(await readSheets(bytes), choices);
  const rows: ListedRow[] = [];
  const skipped: SkippedRow[] = [];
  if (obstacle) return { fileName, layout, rows, skipped, obstacle };

  let fields: Fields = {};
  for (const row of body) {
    fields = readFields(row, layout.columns, fields);
    const result = readRow(row, fields, layout.columns.lat === layout.columns.lng);
    if ("cause" in result) skipped.push(result);
    else rows.push(result);
  }
  return { fileName, layout, rows, skipped, obstacle: rows.length === 0 ? { reason: "no_usable_rows" } : undefined };
}
