import {
  campaignProgressSchema,
  checkinRequestSchema,
  contentIdSchema,
  entryRequestSchema,
} from "@machiayumi/contract";
import { z } from "zod";
import { problemResponses } from "../http/openapi.ts";
import type { Routes } from "../parts.ts";
import { checkIn } from "./check-in.ts";
import { enter } from "./enter.ts";

const params = z.object({ id: contentIdSchema });
const response = { 200: campaignProgressSchema, ...problemResponses };

export const campaignRoutes: Routes = async (server, { database, clock }) => {
  server.post(
    "/campaigns/:id/checkins",
    {
      schema: {
        summary: "Check in at one of a campaign's spots",
        description: "The position is checked and never stored. A repeat keeps the first stamp.",
        params,
        body: checkinRequestSchema,
        response,
      },
    },
    ({ walkerId, params: { id }, body }) => checkIn(database, { walkerId, campaignId: id }, body, clock.now()),
  );

  server.post(
    "/campaigns/:id/entry",
    {
      schema: {
        summary: "Enter a campaign's prize draw",
        description: "The server checks the period, the steps and the stamps. A repeat gets the same receipt.",
        params,
        body: entryRequestSchema,
        response,
      },
    },
    ({ walkerId, params: { id }, body }) => enter(database, { walkerId, campaignId: id }, body, clock.now()),
  );
};
