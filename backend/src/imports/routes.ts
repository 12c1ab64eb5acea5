import { isPlainText, MINUTE_MS } from "@machiayumi/contract";
import {
  BYTES_PER_MB,
  IMPORT_LIMITS,
  routeImportOptionsSchema,
  routePreviewOptionsSchema,
  spotImportOptionsSchema,
} from "@machiayumi/contract/admin/imports";
import type { FastifyReply, FastifyRequest } from "fastify";
import { Piscina } from "piscina";
import { z } from "zod";
import { acceptFileBodies } from "../admin/file-bodies.ts";
import { ProblemError } from "../http/problem.ts";
import type { Routes } from "../parts.ts";
import { summariseLists } from "./spots/list-store.ts";
import type { ImportAnswer, ImportOrder, ImportTask } from "./worker.ts";

type UploadRequest = Pick<FastifyRequest, "editor"> & { body: Buffer; query: { fileName: string } };

const jsonText = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue("Invalid JSON");
    return z.NEVER;
  }
});

/** The body is the file, and `options` in the query is JSON. Nothing is kept between a preview and its save. */
function upload<Options>(options: z.ZodType<Options>) {
  const fileName = z.string().min(1).max(255).refine(isPlainText);
  return {
    bodyLimit: IMPORT_LIMITS.fileMb * BYTES_PER_MB,
    schema: { body: z.instanceof(Buffer), querystring: z.object({ fileName, options: jsonText.pipe(options) }) },
  };
}

export const importRoutes: Routes = async (server, { database, settings, clock }) => {
  acceptFileBodies(server);

  // A large file takes seconds, for which every walker's call would wait on the main thread.
  const thread = new Piscina<ImportTask, ImportAnswer>({
    filename: new URL("worker.ts", import.meta.url).href,
    name: "runTask",
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 2 * MINUTE_MS,
    // Leaves the thread's event loop running between tasks, so that its connection can finish closing.
    atomics: "disabled",
  });
  thread.on("error", (error: Error) => server.log.error({ err: error }, "The import thread failed"));
  server.addHook("onClose", () => thread.destroy());

  async function answer({ editor, body, query }: UploadRequest, reply: FastifyReply, order: ImportOrder) {
    const { databaseUrl } = settings;
    const actor = { editor, now: clock.now() };
    const result = await thread.run({ ...order, databaseUrl, actor, fileName: query.fileName, upload: body });
    if ("problem" in result) throw new ProblemError(result.problem);
    return reply.type("application/json").send(result.json);
  }

  server.get("/imports/lists", () => summariseLists(database));

  server.post("/imports/spots/preview", upload(spotImportOptionsSchema), (request, reply) =>
    answer(request, reply, { action: "previewSpots", options: request.query.options }),
  );

  server.post("/imports/spots", upload(spotImportOptionsSchema), (request, reply) =>
    answer(request, reply, { action: "importSpots", options: request.query.options }),
  );

  server.post("/imports/route/preview", upload(routePreviewOptionsSchema), (request, reply) =>
    answer(request, reply, { action: "previewRoute", options: request.query.options }),
  );

  server.post("/imports/route", upload(routeImportOptionsSchema), (request, reply) =>
    answer(request, reply, { action: "importRoute", options: request.query.options }),
  );
};
