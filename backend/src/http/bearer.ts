import type { FastifyInstance, FastifyRequest } from "fastify";
import { z } from "zod";
import { walkerIdOf } from "../walkers/walker-id.ts";
import { problem } from "./problem.ts";

declare module "fastify" {
  interface FastifyRequest {
    /** The caller's key in `walkers`. The row exists only once the walker has written something. */
    walkerId: string;
  }
}

const deviceIdSchema = z.guid();

/** Makes every route of this scope demand a device id as its bearer. */
export function requireBearer(server: FastifyInstance): void {
  server.decorateRequest("walkerId", "");
  server.addHook("onRequest", async (request, reply) => {
    const bearer = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    const deviceId = deviceIdSchema.safeParse(bearer).data;
    if (!deviceId) {
      void reply.header("www-authenticate", "Bearer");
      throw problem("unauthorized", "Send the device's UUID as a bearer token.");
    }
    request.walkerId = walkerIdOf(deviceId);
    // A phone's HTTP cache would keep the reply, and the bearer with it, past "Delete my data".
    void reply.header("cache-control", "no-store");
  });
}

export function assertOwnDevice(request: Pick<FastifyRequest, "walkerId">, deviceId: string): void {
  if (walkerIdOf(deviceId) !== request.walkerId) {
    throw problem("wrong_device", "The device id is not the one in the bearer token.");
  }
}
