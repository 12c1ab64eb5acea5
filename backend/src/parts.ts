import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import type { Clock } from "./clock.ts";
import type { Database } from "./database/database.ts";
import type { Settings } from "./settings.ts";

/** What an entry point hands to the server, and the server to each group of routes and each job. */
export interface ServerParts {
  database: Database;
  clock: Clock;
  settings: Settings;
  log: { level: "info" | "warn"; stream: { write: (line: string) => void } };
}

export type Routes = FastifyPluginAsyncZod<ServerParts>;
