import { SKIP_MESSAGES } from "@machiayumi/contract/admin/import-messages";
import {
  IMPORT_OUTCOMES,
  type ImportedRow,
  type SkippedRow,
  type SpotImportReport,
} from "@machiayumi/contract/admin/imports";
import { fillMessage } from "../wording.ts";

const ROWS_NAMED = 10;

function describeNote(rows: ImportedRow[], note: ImportedRow["notes"][number], text: string): string[] {
  const numbers = rows.filter(({ notes }) => notes.includes(note)).map(({ row }) => row);
  if (numbers.length === 0) return [];
  const more = numbers.length > ROWS_NAMED ? ` and ${numbers.length - ROWS_NAMED} more` : "";
  return [`${text}: row ${numbers.slice(0, ROWS_NAMED).join(", ")}${more}.`];
}

export function describeSkip({ row, name, cause, value }: SkippedRow): string {
  return `Skipped row ${row}${name && ` (${name})`}: ${fillMessage(SKIP_MESSAGES[cause], { value })}`;
}

/** The report as lines for a terminal. */
export function describeReport({ rows, skipped, absent, lists, listId }: SpotImportReport): string[] {
  const counts = IMPORT_OUTCOMES.map((outcome) => `${rows[outcome].length} ${outcome}`);
  const allRows = Object.values(rows).flat();
  const list = lists.find(({ id }) => id === listId);
  return [
    list ? `Read as a newer copy of list ${list.id} (${list.fileName}).` : "Read as a new list.",
    ...skipped.map(describeSkip),
    ...absent.map(({ id, name }) => `No longer in the file, and still published: ${name} (${id})`),
    ...describeNote(allRows, "swapped", "Latitude and longitude were the wrong way round, and are put right"),
    ...describeNote(allRows, "off_map", "Outside the city's map"),
    `${allRows.length} spots: ${counts.join(", ")}. ${skipped.length} skipped.`,
  ];
}
