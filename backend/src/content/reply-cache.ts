import { promisify } from "node:util";
import zlib from "node:zlib";
import { LruMap } from "toad-cache";
import type { Database } from "../database/database.ts";
import type { FeedPosition } from "./cursor.ts";
import { readChanges, readEverything } from "./feed.ts";

const KEPT_REPLIES = 20;

const gzip = promisify(zlib.gzip);

/**
 * Gives the gzipped reply that brings a phone from `since`, or from nothing, up to `cursor`. Every new phone asks for
 * the same megabytes, and so does the whole city after a large import, so each reply is read and compressed once.
 */
export function createReplyCache(database: Database) {
  const replies = new LruMap<Promise<Buffer>>(KEPT_REPLIES);

  async function encode(since: FeedPosition | undefined, cursor: string, now: number) {
    const reply = since ? readChanges(database, since, cursor, now) : readEverything(database, cursor, now);
    return gzip(JSON.stringify(await reply));
  }

  return async (since: FeedPosition | undefined, cursor: string, now: number): Promise<Buffer> => {
    const key = JSON.stringify({ since, cursor });
    const reply = replies.get(key) ?? encode(since, cursor, now);
    replies.set(key, reply);
    try {
      return await reply;
    } catch (error) {
      replies.delete(key);
      throw error;
    }
  };
}
