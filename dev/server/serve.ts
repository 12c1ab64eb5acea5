import { listen } from "@machiayumi/backend/http/listen";
import { runProgram } from "@machiayumi/backend/run-program";
import { devDatabaseUrl } from "./databases.ts";
import { buildDevServer } from "./dev-server.ts";
import { keepTownWalking } from "./seeding/walkers.ts";

await runProgram(async () => {
  const { server, parts } = await buildDevServer(devDatabaseUrl());
  keepTownWalking(server, parts);
  await listen(server, parts.settings.port);
});
