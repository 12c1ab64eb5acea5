import swagger from "@fastify/swagger";
import { problemSchema } from "@machiayumi/contract";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import backend from "../../package.json" with { type: "json" };

/** Spread into a route's `response`, to document its refusals. */
export const problemResponses = {
  default: {
    description: "A refusal or a failure, named by `code`.",
    content: { "application/problem+json": { schema: problemSchema } },
  },
};

/** Serves /openapi.json, made from the schemas of the routes that are registered afterwards. */
export async function describeRoutes(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Machiayumi content server", version: backend.version },
      components: { securitySchemes: { deviceId: { type: "http", scheme: "bearer", bearerFormat: "UUID" } } },
      security: [{ deviceId: [] }],
    },
    // The back office's calls are private to it.
    transform: (route) =>
      route.url.startsWith("/admin") ? { url: route.url, schema: { hide: true } } : jsonSchemaTransform(route),
  });
  server.get("/openapi.json", { schema: { hide: true } }, () => server.swagger());
}
