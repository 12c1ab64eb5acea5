import { execSync } from "node:child_process";
import path from "node:path";
import fastifyStatic from "@fastify/static";
import { createThrowAwayDatabase } from "@machiayumi/dev/server/databases.ts";
import { buildDevServer } from "@machiayumi/dev/server/dev-server.ts";
import { seedSampleTown } from "@machiayumi/dev/server/seeding/sample-town.ts";
import { fastify } from "fastify";
import { PREVIEW_PORT, SERVER_PORT, SERVER_URL } from "./addresses.ts";

const workspace = (name: string) => path.join(import.meta.dirname, "../..", name);

function buildPages() {
  const env = { ...process.env, EXPO_PUBLIC_API_URL: SERVER_URL, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  execSync("npx expo export --platform web", { cwd: workspace("dev"), env });
  execSync("npm run build", { cwd: workspace("web") });
}

/** Serves the built preview and back office, with the sample town in a throw-away database. */
export default async function startServers() {
  buildPages();
  const { url, drop } = await createThrowAwayDatabase();
  // The tests' own connections read it.
  process.env.DATABASE_URL = url;

  const { server, parts } = await buildDevServer(url);
  await seedSampleTown(parts.database, Date.now());
  await server.listen({ port: SERVER_PORT });

  const preview = fastify();
  await preview.register(fastifyStatic, { root: path.join(workspace("dev"), "dist") });
  await preview.listen({ port: PREVIEW_PORT });

  return async () => {
    await Promise.all([server.close(), preview.close()]);
    await drop();
  };
}
