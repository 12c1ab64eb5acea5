import { promisify } from "node:util";
import zlib from "node:zlib";
import { type ContentReply, contentReplySchema } from "@machiayumi/contract";
import { z } from "zod";
import { problemResponses } from "../http/openapi.ts";
import type { Routes } from "../parts.ts";
import { currentCursor, findPosition } from "./cursor.ts";
import { noChanges } from "./feed.ts";
import { createReplyCache } from "./reply-cache.ts";

const gunzip = promisify(zlib.gunzip);

const querySchema = z.object({ since: z.string().optional().describe("The `cursor` of the last reply.") });

export const contentRoutes: Routes = async (server, { database, clock }) => {
  const gzippedReply = createReplyCache(database);

  server.get<{ Querystring: z.infer<typeof querySchema>; Reply: ContentReply | Buffer }>(
    "/content",
    {
      schema: {
        summary: "Get the published content, or what has changed in it",
        querystring: querySchema,
        response: { 200: contentReplySchema, ...problemResponses },
      },
    },
    async (request, reply) => {
      const { since = "" } = request.query;
      const now = clock.now();
      const cursor = await currentCursor(database, now);
      if (since === cursor) return noChanges(cursor);

      const gzipped = await gzippedReply(await findPosition(database, since), cursor, now);
      const acceptsGzip = request.headers["accept-encoding"]?.split(/\s*,\s*/).includes("gzip");
      void reply.type("application/json; charset=utf-8").header("vary", "accept-encoding");
      return acceptsGzip ? reply.header("content-encoding", "gzip").send(gzipped) : gunzip(gzipped);
    },
  );
};
