import { IMPORT_LIMITS } from "@machiayumi/contract/admin/imports";
import { CsvError, parse } from "csv-parse/sync";
import { asRefusal, ImportRefused } from "../refusal.ts";
import { headerScore } from "./column-names.ts";
import { addRow, type Sheet } from "./sheet.ts";

const DELIMITERS = [",", "\t", ";", "|"];
const SAMPLE_LENGTH = 20_000;
/** A stray opening quote swallows the rows up to the end of the file, or up to the next quote. */
const STRAY_QUOTE_CODES = ["CSV_QUOTE_NOT_CLOSED", "CSV_NON_TRIMABLE_CHAR_AFTER_CLOSING_QUOTE"];

/** The delimiter that reveals the most known column names, and failing that the commonest. */
function findDelimiter(text: string): string | undefined {
  const lines = text.slice(0, SAMPLE_LENGTH).split(/[\r\n]+/, IMPORT_LIMITS.headerRow);
  const trials = DELIMITERS.map((delimiter) => {
    const rows = lines.map((line) => line.split(delimiter)).filter((cells) => cells.length > 1);
    return { delimiter, score: Math.max(0, ...rows.map(headerScore)), cellCount: rows.flat().length };
  });
  return trials.sort((a, b) => b.score - a.score || b.cellCount - a.cellCount)[0]?.delimiter;
}

export function readCsv(text: string): Sheet {
  const sheet: Sheet = { name: "", hidden: false, rows: [] };
  try {
    parse(text, {
      delimiter: findDelimiter(text),
      record_delimiter: ["\r\n", "\n", "\r"],
      bom: true,
      trim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_empty_lines: true,
      on_record: (cells, { records, empty_lines }) => {
        addRow(sheet, records + empty_lines, cells);
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError && STRAY_QUOTE_CODES.includes(error.code))) throw asRefusal(error);
    throw new ImportRefused({ reason: "unclosed_quote", at: Number(error.records) + Number(error.empty_lines) + 1 });
  }
  return sheet;
}
