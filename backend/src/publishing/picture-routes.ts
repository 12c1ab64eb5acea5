import { IMAGE_MAX_BYTES } from "@machiayumi/contract/admin/content";
import sharp from "sharp";
import { z } from "zod";
import { acceptFileBodies } from "../admin/file-bodies.ts";
import { recordAudit } from "../audit/record.ts";
import { inTransaction } from "../database/database.ts";
import { problem } from "../http/problem.ts";
import { findImage, saveImage } from "../images/store.ts";
import type { Routes } from "../parts.ts";

const THUMBNAIL_EDGE_PX = 192;

export const pictureRoutes: Routes = async (server, { database, clock }) => {
  acceptFileBodies(server);

  server.post("/images", { bodyLimit: IMAGE_MAX_BYTES, schema: { body: z.instanceof(Buffer) } }, ({ editor, body }) =>
    inTransaction(database, async (transaction) => {
      const now = clock.now();
      const image = await saveImage(transaction, body, now);
      await recordAudit(transaction, { editor, now }, { action: "image_uploaded", subject: image.path });
      return image;
    }),
  );

  server.get(
    "/images/:name/thumbnail",
    { schema: { params: z.object({ name: z.string().regex(/^[\w.-]+$/) }) } },
    async (request, reply) => {
      const image = await findImage(database, `/images/${request.params.name}`);
      if (!image) throw problem("not_found", "There is no such picture.");
      const thumbnail = await sharp(image.bytes)
        .resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX, { fit: "inside" })
        .webp()
        .toBuffer();
      return reply.type("image/webp").header("cache-control", "private, max-age=31536000, immutable").send(thumbnail);
    },
  );
};
