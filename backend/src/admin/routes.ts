import cookie from "@fastify/cookie";
import { auditRoutes } from "../audit/routes.ts";
import { drawRoutes } from "../draws/routes.ts";
import { editorRoutes } from "../editors/routes.ts";
import { sessionRoutes, signInRoute } from "../editors/session-routes.ts";
import { importRoutes } from "../imports/routes.ts";
import { overviewRoutes } from "../overview/routes.ts";
import { participationRoutes } from "../participation/routes.ts";
import type { Routes } from "../parts.ts";
import { pictureRoutes } from "../publishing/picture-routes.ts";
import { publishingRoutes } from "../publishing/routes.ts";
import { fairPlayRoutes } from "../review/admin-routes.ts";
import { requireEditor } from "./guards.ts";
import { siteRoutes } from "./site.ts";

/** Each is served below /admin/api, to signed-in editors only. */
const EDITORS_ONLY: Routes[] = [
  sessionRoutes,
  editorRoutes,
  auditRoutes,
  publishingRoutes,
  pictureRoutes,
  importRoutes,
  participationRoutes,
  drawRoutes,
  fairPlayRoutes,
  overviewRoutes,
];

export const adminRoutes: Routes = async (server, parts) => {
  await server.register(siteRoutes);
  await server.register(
    async (api) => {
      await api.register(cookie);
      api.addHook("onRequest", async (_request, reply) => {
        void reply.header("cache-control", "no-store");
      });
      await api.register(signInRoute, parts);
      await api.register(async (guarded) => {
        requireEditor(guarded, parts);
        for (const routes of EDITORS_ONLY) await guarded.register(routes, parts);
      });
    },
    { prefix: "/admin/api" },
  );
};
