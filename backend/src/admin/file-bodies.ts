import type { FastifyInstance } from "fastify";

/** Lets a group of routes take a file as the whole body, which arrives as a Buffer. */
export function acceptFileBodies(server: FastifyInstance): void {
  server.addContentTypeParser("application/octet-stream", { parseAs: "buffer" }, (_request, body, done) => {
    done(null, body);
  });
}
