import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import Fastify, { type FastifyInstance, LogController } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import { adminRoutes } from "./admin/routes.ts";
import { campaignRoutes } from "./campaigns/routes.ts";
import { contentRoutes } from "./content/routes.ts";
import { healthRoutes } from "./health/routes.ts";
import { requireBearer } from "./http/bearer.ts";
import { BODY_LIMIT_BYTES, limitEachAddress, limitEachWalker, REQUEST_TIMEOUT_MS } from "./http/limits.ts";
import { logReply, logSerializers } from "./http/logging.ts";
import { describeRoutes } from "./http/openapi.ts";
import { problem } from "./http/problem.ts";
import { sendProblem } from "./http/send-problem.ts";
import { imageRoutes } from "./images/routes.ts";
import type { Routes, ServerParts } from "./parts.ts";
import { rankingRoutes } from "./ranking/routes.ts";
import { stepRoutes } from "./steps/routes.ts";
import { deviceRoutes } from "./walkers/routes.ts";

// A smaller reply fits in a connection's first round trip as it is.
const COMPRESS_ABOVE_BYTES = 12 * 1024;

const walkerApi: Routes = async (server, parts) => {
  requireBearer(server);
  limitEachWalker(server, parts.settings);
  await server.register(contentRoutes, parts);
  await server.register(deviceRoutes, parts);
  await server.register(stepRoutes, parts);
  await server.register(rankingRoutes, parts);
  await server.register(campaignRoutes, parts);
};

// Only browsers need Helmet's headers. On the walkers' busy calls, its hooks would cost a lot of memory.
const backOffice: Routes = async (server, parts) => {
  await server.register(helmet);
  await server.register(adminRoutes, parts);
};

/** The server without its routes: parsing, limits, headers, errors and logs. */
export async function buildHttpStack({ settings, log }: ServerParts): Promise<FastifyInstance> {
  const server = Fastify({
    logger: { ...log, serializers: logSerializers },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendProblem,
    // A request that arrives during shutdown is served, since the database closes last.
    return503OnClosing: false,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.removeContentTypeParser("text/plain");
  // Some clients name a Content-Type on every call, which would make a DELETE's missing body an error.
  server.addHttpMethod("DELETE", { hasBody: false, overrideExisting: true });
  server.setErrorHandler(sendProblem);
  server.addHook("onResponse", logReply);
  server.setNotFoundHandler(() => {
    throw problem("not_found", "There is no such call.");
  });

  server.addHook("onRequest", async (_request, reply) => {
    void reply.header("x-content-type-options", "nosniff");
  });
  await server.register(compress, { encodings: ["gzip"], threshold: COMPRESS_ABOVE_BYTES, globalDecompression: false });
  await limitEachAddress(server, settings);
  return server;
}

export async function addRoutes(server: FastifyInstance, parts: ServerParts): Promise<void> {
  await describeRoutes(server);
  await server.register(healthRoutes, parts);
  await server.register(imageRoutes, parts);
  await server.register(walkerApi, parts);
  await server.register(backOffice, parts);
}

/** The whole server, not yet listening. Closing it leaves the database open for whoever handed it in. */
export async function buildServer(parts: ServerParts): Promise<FastifyInstance> {
  const server = await buildHttpStack(parts);
  await addRoutes(server, parts);
  return server;
}
