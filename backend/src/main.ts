import closeWithGrace from "close-with-grace";
import { systemClock } from "./clock.ts";
import { openDatabase } from "./database/open-database.ts";
import { listen } from "./http/listen.ts";
import { startJobs } from "./jobs/start-jobs.ts";
import type { ServerParts } from "./parts.ts";
import { runProgram } from "./run-program.ts";
import { buildServer } from "./server.ts";
import { readSettings } from "./settings.ts";

const SHUTDOWN_TIMEOUT_MS = 20_000;

await runProgram(async () => {
  const settings = readSettings(process.env);
  const database = await openDatabase(settings.databaseUrl);
  const parts: ServerParts = { database, settings, clock: systemClock, log: { level: "info", stream: process.stdout } };
  const server = await buildServer(parts);
  const stopJobs = await startJobs(parts, server.log);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ err, signal }) => {
    if (err) server.log.fatal({ err }, "Stopping after an unexpected error");
    else server.log.info({ signal }, "Stopping");
    await Promise.all([server.close(), stopJobs()]);
    await database.destroy();
  });

  await listen(server, settings.port);
});
