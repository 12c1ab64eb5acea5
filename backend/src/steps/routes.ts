import { cityDateSchema, dayStepsSchema, stepUploadSchema } from "@machiayumi/contract";
import { z } from "zod";
import { assertOwnDevice } from "../http/bearer.ts";
import { problemResponses } from "../http/openapi.ts";
import type { Routes } from "../parts.ts";
import { recordSteps } from "./record-steps.ts";

export const stepRoutes: Routes = async (server, { database, clock }) => {
  server.put(
    "/steps/:date",
    {
      schema: {
        summary: "Send a day's steps",
        description: "The server keeps the larger of this count and the stored one, and replies with it.",
        params: z.object({ date: cityDateSchema }),
        body: stepUploadSchema,
        response: { 200: dayStepsSchema, ...problemResponses },
      },
    },
    (request) => {
      const { deviceId, steps, source } = request.body;
      assertOwnDevice(request, deviceId);
      const day = { walkerId: request.walkerId, date: request.params.date, steps, source };
      return recordSteps(database, day, clock.now());
    },
  );
};
