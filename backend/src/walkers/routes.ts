import { deviceRecordSchema, type Profile, profileUploadSchema, savedProfileSchema } from "@machiayumi/contract";
import { z } from "zod";
import { listProgress } from "../campaigns/queries.ts";
import { assertOwnDevice } from "../http/bearer.ts";
import { problemResponses } from "../http/openapi.ts";
import type { Routes } from "../parts.ts";
import { listDays } from "../steps/queries.ts";
import { deleteWalker } from "./enrolment.ts";
import { readProfile, saveProfile } from "./profile.ts";

export const deviceRoutes: Routes = async (server, { database, clock, settings }) => {
  const toReply = ({ hasPushAddress, ...profile }: Profile & { hasPushAddress: boolean }) => ({
    ...profile,
    serverPushes: hasPushAddress && settings.pushGatewayUrl !== undefined,
  });

  server.put(
    "/device",
    {
      schema: {
        summary: "Save the walker's profile",
        body: profileUploadSchema,
        response: { 200: savedProfileSchema, ...problemResponses },
      },
    },
    async ({ walkerId, body }) => toReply(await saveProfile(database, walkerId, body, clock.now())),
  );

  server.get(
    "/device",
    {
      schema: {
        summary: "Get the walker's profile, days and campaign progress",
        response: { 200: deviceRecordSchema, ...problemResponses },
      },
    },
    async ({ walkerId }) => {
      const [profile, days, campaigns] = await Promise.all([
        readProfile(database, walkerId),
        listDays(database, walkerId),
        listProgress(database, walkerId),
      ]);
      return { ...toReply(profile), days, campaigns };
    },
  );

  server.delete(
    "/device/:id",
    {
      schema: {
        summary: "Delete everything about the walker",
        params: z.object({ id: z.guid() }),
        response: { 204: z.undefined().describe("Deleted, or nothing was stored."), ...problemResponses },
      },
    },
    async (request, reply) => {
      assertOwnDevice(request, request.params.id);
      await deleteWalker(database, request.walkerId, clock.now());
      return reply.status(204).send();
    },
  );
};
