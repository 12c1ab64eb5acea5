import { readFile, stat } from "node:fs/promises";
import path from "node:path";
import { parseArgs, type ParseArgsOptionsConfig } from "node:util";
import type { z } from "zod";
import type { Actor } from "../audit/record.ts";
import { systemClock } from "../clock.ts";
import type { Database } from "../database/database.ts";
import { openDatabase } from "../database/open-database.ts";
import { errorCode } from "../database/outage.ts";
import { runProgram, SetupError } from "../run-program.ts";
import { readSettings } from "../settings.ts";
import { checkFileSize, type ImportFile } from "./files/import-file.ts";
import { ImportRefused } from "./refusal.ts";

export function readArguments<const Options extends ParseArgsOptionsConfig>(usage: string, options: Options) {
  try {
    const { values, positionals } = parseArgs({ options, allowPositionals: true });
    const [filePath, ...others] = positionals;
    if (filePath === undefined || others.length > 0) throw new Error("Name one file.");
    return { filePath, values };
  } catch (error) {
    throw error instanceof Error ? new SetupError(`${error.message}\n\n${usage}`) : error;
  }
}

export function checkOptions<Options>(usage: string, schema: z.ZodType<Options>, given: unknown): Options {
  const { success, data, error } = schema.safeParse(given);
  if (success) return data;
  const option = String(error.issues[0]?.path[0]).replace(/[A-Z]/g, "-$&");
  throw new SetupError(`--${option.toLowerCase()} is missing or not valid.\n\n${usage}`);
}

export async function openFile(filePath: string): Promise<ImportFile> {
  // npm runs a script in the project's root, and says in INIT_CWD where it was called from.
  const fullPath = path.resolve(process.env.INIT_CWD ?? "", filePath);
  const unreadable = (error: unknown) => {
    const cause = errorCode(error) === "ENOENT" ? "there is no such file" : errorCode(error);
    throw new SetupError(`Cannot read ${fullPath}: ${cause}.`);
  };
  checkFileSize((await stat(fullPath).catch(unreadable)).size);
  return { name: path.basename(fullPath), bytes: await readFile(fullPath).catch(unreadable) };
}

export async function withDatabase<Result>(work: (database: Database, actor: Actor) => Promise<Result>) {
  const database = await openDatabase(readSettings(process.env).databaseUrl);
  try {
    return await work(database, { editor: null, now: systemClock.now() });
  } finally {
    await database.destroy();
  }
}

export function runImport(main: () => Promise<void>): Promise<void> {
  return runProgram(() =>
    main().catch((error: unknown) => {
      throw error instanceof ImportRefused ? new SetupError(`Nothing was imported. ${error.message}`) : error;
    }),
  );
}
