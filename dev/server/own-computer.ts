import { problem } from "@machiayumi/backend/http/problem";
import type { FastifyInstance } from "fastify";

const LOOPBACK = ["127.0.0.1", "::1"];

/**
 * A phone reaches the dev server over the network, and so can everyone else on it. The back office has a published
 * password and /dev has none, so routes below these prefixes answer only the developer's own computer.
 */
export function keepToOwnComputer(server: FastifyInstance, prefixes: string[]): void {
  server.addHook("onRequest", async ({ ip, routeOptions }) => {
    if (!LOOPBACK.includes(ip) && prefixes.some((prefix) => routeOptions.url?.startsWith(prefix))) {
      throw problem("not_found", "The dev server answers this call only from its own computer.");
    }
  });
}
