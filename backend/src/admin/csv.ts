import { LANGUAGES } from "@machiayumi/contract";
import { stringify } from "csv-stringify/sync";
import type { FastifyReply } from "fastify";
import { z } from "zod";

/** An export is a POST, because it writes to the audit log. The language is that of its headings. */
export const exportSchema = z.object({ language: z.enum(LANGUAGES) });

export type CsvRow = (string | number | null)[];

/** Without the byte order mark, Japanese Excel would read the file as Shift_JIS. */
export function sendCsv(reply: FastifyReply, rows: CsvRow[]) {
  const text = stringify(rows, { bom: true, record_delimiter: "windows", quoted_string: true, escape_formulas: true });
  return reply.type("text/csv; charset=utf-8").send(text);
}
