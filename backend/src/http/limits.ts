import rateLimit from "@fastify/rate-limit";
import { MINUTE_MS } from "@machiayumi/contract";
import type { FastifyInstance } from "fastify";
import type { Settings } from "../settings.ts";
import { problem } from "./problem.ts";

/** A route that takes more sets its own `bodyLimit`. */
export const BODY_LIMIT_BYTES = 64 * 1024;
export const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;

// A mobile carrier puts many phones behind one address.
const WALKERS_PER_ADDRESS = 100;
const REMEMBERED_CALLERS = 20_000;

const tooManyRequests = () => problem("rate_limited", "Too many requests. Wait for the time in Retry-After.");

/** Covers every route. One that needs a tighter limit sets `config.rateLimit`. */
export async function limitEachAddress(server: FastifyInstance, settings: Settings): Promise<void> {
  await server.register(rateLimit, {
    max: settings.rateLimitPerMinute * WALKERS_PER_ADDRESS,
    timeWindow: MINUTE_MS,
    cache: REMEMBERED_CALLERS,
    errorResponseBuilder: tooManyRequests,
    addHeadersOnExceeding: { "x-ratelimit-limit": false, "x-ratelimit-remaining": false, "x-ratelimit-reset": false },
  });
}

export function limitEachWalker(server: FastifyInstance, settings: Settings): void {
  const countRequest = server.createRateLimit({
    max: settings.rateLimitPerMinute,
    keyGenerator: (request) => request.walkerId,
  });
  server.addHook("onRequest", async (request, reply) => {
    const usage = await countRequest(request);
    if (usage.isAllowed || !usage.isExceeded) return;
    void reply.header("retry-after", usage.ttlInSeconds);
    throw tooManyRequests();
  });
}
