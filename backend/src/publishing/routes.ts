import { CONTENT_KINDS, contentIdSchema, contentSchemas } from "@machiayumi/contract";
import { bulkChangeSchema, bulkRequestSchema } from "@machiayumi/contract/admin/bulk";
import { contentQuerySchema } from "@machiayumi/contract/admin/content";
import { z } from "zod";
import type { Routes } from "../parts.ts";
import { applyBulkChange, previewBulkChange } from "./bulk.ts";
import { applyChange, discardDraft } from "./changes.ts";
import { listRecords } from "./list.ts";
import { getRecord } from "./records.ts";

// Holds the longest route together with the longest texts.
const ITEM_LIMIT_BYTES = 1024 * 1024;

const params = z.object({ id: contentIdSchema });
const versionQuery = z.object({ version: z.coerce.number().int().positive() });

export const publishingRoutes: Routes = async (server, { database, clock }) => {
  for (const kind of CONTENT_KINDS) {
    const change = z.object({ item: contentSchemas[kind], published: z.boolean(), version: z.int().nonnegative() });

    server.get(`/content/${kind}`, { schema: { querystring: contentQuerySchema } }, ({ query }) =>
      listRecords(database, kind, query, clock.now()),
    );

    server.post(`/content/${kind}`, { bodyLimit: ITEM_LIMIT_BYTES, schema: { body: change } }, ({ editor, body }) =>
      applyChange(database, { editor, now: clock.now() }, kind, body),
    );

    server.get(`/content/${kind}/:id`, { schema: { params } }, (request) =>
      getRecord(database, kind, request.params.id, clock.now()),
    );

    server.delete(`/content/${kind}/:id`, { schema: { params, querystring: versionQuery } }, async (request, reply) => {
      const actor = { editor: request.editor, now: clock.now() };
      await discardDraft(database, actor, kind, request.params.id, request.query.version);
      return reply.status(204).send();
    });
  }

  server.get("/bulk/spots", { schema: { querystring: bulkRequestSchema } }, ({ query }) =>
    previewBulkChange(database, query, clock.now()),
  );

  server.post("/bulk/spots", { schema: { body: bulkChangeSchema } }, ({ editor, body }) =>
    applyBulkChange(database, { editor, now: clock.now() }, body),
  );
};
