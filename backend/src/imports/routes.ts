import { isPlainText } from "@machiayumi/contract";
import {
  BYTES_PER_MB,
  IMPORT_LIMITS,
  routeImportOptionsSchema,
  routePreviewOptionsSchema,
  spotImportOptionsSchema,
} from "@machiayumi/contract/admin/imports";
import { z } from "zod";
import { acceptFileBodies } from "../admin/file-bodies.ts";
import type { Routes } from "../parts.ts";
import { importRoute, previewRoute } from "./lines/import-route.ts";
import { readDrawing } from "./lines/read-drawing.ts";
import { importSpots, previewSpots } from "./spots/import-spots.ts";
import { readSpotList } from "./spots/read-spot-list.ts";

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

export const importRoutes: Routes = async (server, { database, clock }) => {
  acceptFileBodies(server);

  server.post("/imports/spots/preview", upload(spotImportOptionsSchema), async ({ body, query }) => {
    const list = await readSpotList({ name: query.fileName, bytes: body }, query.options);
    return previewSpots(database, list, query.options, clock.now());
  });

  server.post("/imports/spots", upload(spotImportOptionsSchema), async ({ body, query, editor }) => {
    const list = await readSpotList({ name: query.fileName, bytes: body }, query.options);
    return importSpots(database, { editor, now: clock.now() }, list, query.options);
  });

  server.post("/imports/route/preview", upload(routePreviewOptionsSchema), async ({ body, query }) =>
    previewRoute(database, readDrawing(body), query.fileName, query.options.lines),
  );

  server.post("/imports/route", upload(routeImportOptionsSchema), async ({ body, query, editor }) =>
    importRoute(database, { editor, now: clock.now() }, readDrawing(body), query.options),
  );
};
