import { cityDateOf, type Period, periodRange, rankingQuerySchema, rankingSchema } from "@machiayumi/contract";
import { problemResponses } from "../http/openapi.ts";
import type { Routes } from "../parts.ts";
import { createBoardCache } from "./board-cache.ts";
import { findContender, readBoard } from "./queries.ts";
import { standingsFor } from "./standings.ts";

export const rankingRoutes: Routes = async (server, { database, clock }) => {
  const cacheFor = (period: Period) => createBoardCache((from) => readBoard(database, period, from));
  const boards = { day: cacheFor("day"), week: cacheFor("week"), month: cacheFor("month") };

  server.get(
    "/ranking",
    {
      schema: {
        summary: "Get the top 100 and the walker's own rank",
        querystring: rankingQuerySchema,
        response: { 200: rankingSchema, ...problemResponses },
      },
      // The types guarantee the reply's shape, and checking a hundred entries again would cost a tenth of the call.
      serializerCompiler: () => JSON.stringify,
    },
    async ({ walkerId, query: { period } }) => {
      const now = clock.now();
      const { from, to } = periodRange(period, cityDateOf(now));
      // In this order, so that the caller's total is never older than the board.
      const board = await boards[period](from, now);
      const caller = await findContender(database, walkerId, period, from);
      return { period, from, to, ...standingsFor(board, walkerId, caller) };
    },
  );
};
