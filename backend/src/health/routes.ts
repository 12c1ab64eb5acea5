import { z } from "zod";
import { pingDatabase } from "../database/database.ts";
import { problemResponses } from "../http/openapi.ts";
import { problem } from "../http/problem.ts";
import type { Routes } from "../parts.ts";

const OK = { status: "ok" } as const;

const probe = (summary: string) => ({
  config: { rateLimit: false as const },
  logLevel: "warn" as const,
  schema: { summary, security: [], response: { 200: z.object({ status: z.literal("ok") }), ...problemResponses } },
});

export const healthRoutes: Routes = async (server, { database }) => {
  server.get("/healthz", probe("Check that the process is running"), () => OK);

  server.get("/readyz", probe("Check that the database answers"), async (request) => {
    await pingDatabase(database).catch((error: unknown) => {
      request.log.warn({ err: error });
      throw problem("unavailable", "The database does not answer.");
    });
    return OK;
  });
};
