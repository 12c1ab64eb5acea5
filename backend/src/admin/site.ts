import { existsSync } from "node:fs";
import path from "node:path";
import files from "@fastify/static";
import type { FastifyPluginAsync } from "fastify";
import { problem } from "../http/problem.ts";

const BUILT_SITE = path.join(import.meta.dirname, "../../../web/dist");

const helmet = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      scriptSrc: ["'self'"],
      workerSrc: ["'self'"],
      connectSrc: ["'self'"],
      fontSrc: ["'self'"],
      // Dialogs and toasts add <style> elements, and the map's buttons have data: icons.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", "data:"],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
};

/** Serves the built back office at /admin. */
export const siteRoutes: FastifyPluginAsync<{ folder?: string }> = async (server, { folder = BUILT_SITE }) => {
  await server.register(files, { root: path.join(folder, "assets"), serve: false, suppressWarning: true });

  server.get("/admin", (_request, reply) => reply.redirect("/admin/"));

  // An asset's name holds a hash of its contents.
  server.get<{ Params: { name: string } }>("/admin/assets/:name", { helmet }, (request, reply) =>
    reply.sendFile(request.params.name, { maxAge: "1y", immutable: true }),
  );

  // Every other address is a page, which the browser's router finds.
  server.get("/admin/*", { helmet }, (request, reply) => {
    if (request.url.startsWith("/admin/api/")) throw problem("not_found", "There is no such call.");
    if (!existsSync(folder)) throw problem("not_found", "Build the back office first: npm run build --workspace web");
    return reply.sendFile("index.html", folder);
  });
};
