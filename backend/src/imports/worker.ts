import type { Problem } from "@machiayumi/contract";
import type { RouteImportOptions, SpotImportOptions } from "@machiayumi/contract/admin/imports";
import type { Actor } from "../audit/record.ts";
import { connectDatabase, type Database } from "../database/database.ts";
import { ProblemError } from "../http/problem.ts";
import { importRoute, previewRoute } from "./lines/import-route.ts";
import { readDrawing } from "./lines/read-drawing.ts";
import { importSpots, previewSpots } from "./spots/import-spots.ts";
import { readSpotList } from "./spots/read-spot-list.ts";

export type ImportOrder =
  | { action: "previewSpots" | "importSpots"; options: SpotImportOptions }
  | { action: "previewRoute"; options: { lines?: number[] } }
  | { action: "importRoute"; options: RouteImportOptions };

export type ImportTask = ImportOrder & { databaseUrl: string; actor: Actor; fileName: string; upload: Uint8Array };

/** An error loses its class between threads, so a refusal travels as data. */
export type ImportAnswer = { json: string } | { problem: Problem };

async function carryOut(database: Database, { action, options, actor, fileName, upload }: ImportTask) {
  const file = { name: fileName, bytes: Buffer.from(upload) };
  switch (action) {
    case "previewSpots":
      return previewSpots(database, await readSpotList(file, options), options, actor.now);
    case "importSpots":
      return importSpots(database, actor, await readSpotList(file, options), options);
    case "previewRoute":
      return previewRoute(database, readDrawing(file.bytes), fileName, options.lines);
    case "importRoute":
      return importRoute(database, actor, readDrawing(file.bytes), options);
  }
}

/** The entry point of the import thread, which routes.ts starts. */
export async function runTask(task: ImportTask): Promise<ImportAnswer> {
  const database = connectDatabase(task.databaseUrl);
  try {
    return { json: JSON.stringify(await carryOut(database, task)) };
  } catch (error) {
    if (error instanceof ProblemError) return { problem: error.body };
    throw error;
  } finally {
    await database.destroy();
  }
}
