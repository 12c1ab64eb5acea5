import { Readable } from "node:stream";
import { setImmediate } from "node:timers/promises";
import { LANGUAGES } from "@machiayumi/contract";
import { stringify } from "csv-stringify";
import type { FastifyReply } from "fastify";
import { z } from "zod";

/** An export is a POST, because it writes to the audit log. The language is that of its headings. */
export const exportSchema = z.object({ language: z.enum(LANGUAGES) });

export type CsvRows = Iterable<(string | number | null)[]>;

const ROWS_PER_TURN = 200;

/** Lets walkers' calls through while a long file is written. */
async function* takingTurns(rows: CsvRows) {
  let written = 0;
  for (const row of rows) {
    yield row;
    if (++written % ROWS_PER_TURN === 0) await setImmediate();
  }
}

/** Without the byte order mark, Japanese Excel would read the file as Shift_JIS. */
export function sendCsv(reply: FastifyReply, rows: CsvRows) {
  const csv = stringify({ bom: true, record_delimiter: "windows", quoted_string: true, escape_formulas: true });
  return reply.type("text/csv; charset=utf-8").send(Readable.from(takingTurns(rows)).compose(csv));
}
