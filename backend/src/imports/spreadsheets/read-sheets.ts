import { checkFileSize, decodeText, hasSignature } from "../files/import-file.ts";
import { isZip } from "../files/zip.ts";
import { ImportRefused } from "../refusal.ts";
import { readCsv } from "./read-csv.ts";
import { readWorkbook } from "./read-workbook.ts";
import type { Sheet } from "./sheet.ts";

/** The container of .xls files, and of any workbook that has a password. */
const OLD_OFFICE_SIGNATURE = "d0cf11e0";
const MARKUP_JSON_OR_PDF = /^\s*(<[!?a-z]|\{\s*"|\[\s*\{|%PDF)/i;
/** A character below U+0008 makes the decoder take a file for binary, and hand its bytes back undecoded. */
const STOPS_DECODING = /[^\b-\uFFFF]/;

/** Goes by the contents, because downloads often carry the wrong extension. */
export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  checkFileSize(bytes.length);
  if (isZip(bytes)) return readWorkbook(bytes);
  if (hasSignature(bytes, OLD_OFFICE_SIGNATURE)) throw new ImportRefused({ reason: "old_workbook" });

  const text = decodeText(bytes);
  if (MARKUP_JSON_OR_PDF.test(text) || text.includes("\0\0")) throw new ImportRefused({ reason: "not_a_table" });
  const garbledAt = text.search(STOPS_DECODING);
  if (garbledAt >= 0) {
    throw new ImportRefused({ reason: "control_character", at: text.slice(0, garbledAt).split("\n").length });
  }
  return [readCsv(text)];
}
