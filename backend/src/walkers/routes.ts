import { deviceRecordSchema, profileUploadSchema, savedProfileSchema } from "@machiayumi/contract";
import { z } from "zod";
import { assertOwnDevice } from "../http/bearer.ts";
import { problemResponses } from "../http/openapi.ts";
import { problem } from "../http/problem.ts";
import type { Routes } from "../parts.ts";
import { deleteWalker } from "./enrolment.ts";
import { readDeviceRecord, saveProfile, type StoredProfile } from "./profile.ts";

export const deviceRoutes: Routes = async (server, { database, clock, settings }) => {
  const toReply = ({ hasPushAddress, ...profile }: StoredProfile) => ({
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
      const { profile, days, campaigns } = await readDeviceRecord(database, walkerId);
      if (!profile) throw problem("unknown_walker", "The server holds nothing for this device.");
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
