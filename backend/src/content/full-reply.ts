import { promisify } from "node:util";
import zlib from "node:zlib";
import type { Database } from "../database/database.ts";
import { readEverything } from "./feed.ts";

const gzip = promisify(zlib.gzip);

async function encodeEverything(database: Database, cursor: string, now: number) {
  const json = Buffer.from(JSON.stringify(await readEverything(database, cursor, now)));
  return { json, gzipped: await gzip(json) };
}

/** Every new phone gets the same megabytes, so they are read and compressed once for each cursor. */
export function createFullReplyCache(database: Database) {
  let cached: { cursor: string; encoded: ReturnType<typeof encodeEverything> } | undefined;

  return async (cursor: string, now: number) => {
    if (cached?.cursor !== cursor) cached = { cursor, encoded: encodeEverything(database, cursor, now) };
    try {
      return await cached.encoded;
    } catch (error) {
      cached = undefined;
      throw error;
    }
  };
}
