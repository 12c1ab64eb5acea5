import cors from "@fastify/cors";
import { openDatabase } from "@machiayumi/backend/database/open-database";
import type { ServerParts } from "@machiayumi/backend/parts";
import { addRoutes, buildHttpStack } from "@machiayumi/backend/server";
import { readSettings } from "@machiayumi/backend/settings";
import { DAY_MS } from "@machiayumi/contract";
import { z } from "zod";
import { keepToOwnComputer } from "./own-computer.ts";
import { scriptedNoticeRoutes } from "./scripted-notices.ts";

const MAX_OFFSET_MS = 100 * 365 * DAY_MS;
const clockSchema = z.object({ offsetMs: z.int().min(-MAX_OFFSET_MS).max(MAX_OFFSET_MS) });

/**
 * The production server on a migrated database, plus what the preview needs: calls from its own origin, and
 * /dev/clock to move the server's time with its own. It is not listening yet, and closing it closes the database.
 */
export async function buildDevServer(databaseUrl: string) {
  let offsetMs = 0;
  const parts: ServerParts = {
    settings: readSettings({ ...process.env, DATABASE_URL: databaseUrl }),
    database: await openDatabase(databaseUrl),
    clock: { now: () => Date.now() + offsetMs },
    log: { level: "warn", stream: process.stdout },
  };

  const server = await buildHttpStack(parts);
  server.addHook("onClose", () => parts.database.destroy());
  await server.register(cors, { methods: ["GET", "PUT", "POST", "DELETE"], exposedHeaders: ["retry-after"] });
  // A preview that has been given a network address, to run on a phone, calls /dev through it.
  keepToOwnComputer(server, process.env.EXPO_PUBLIC_API_URL ? ["/admin"] : ["/admin", "/dev"]);
  await addRoutes(server, parts);
  await server.register(scriptedNoticeRoutes, parts);

  server.put<{ Body: z.infer<typeof clockSchema> }>(
    "/dev/clock",
    { schema: { hide: true, body: clockSchema } },
    (request) => {
      offsetMs = request.body.offsetMs;
      return { offsetMs };
    },
  );

  return { server, parts };
}
