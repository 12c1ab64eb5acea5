import { z } from "zod";
import { problemResponses } from "../http/openapi.ts";
import { problem } from "../http/problem.ts";
import type { Routes } from "../parts.ts";
import { findImage } from "./store.ts";

/** Pictures need no bearer, so that any image view can load them. */
export const imageRoutes: Routes = async (server, { database }) => {
  server.get(
    "/images/:name",
    {
      schema: {
        summary: "Get a picture",
        security: [],
        params: z.object({ name: z.string().regex(/^[\w-]+\.\w+$/) }),
        response: {
          200: { description: "A JPEG or WebP file.", content: { "image/*": { schema: z.unknown() } } },
          ...problemResponses,
        },
      },
    },
    async (request, reply) => {
      const image = await findImage(database, `/images/${request.params.name}`);
      if (!image) throw problem("not_found", "There is no such picture.");
      return reply
        .type(image.contentType)
        .header("cache-control", "public, max-age=31536000, immutable")
        .header("cross-origin-resource-policy", "cross-origin")
        .send(image.bytes);
    },
  );
};
