import { IMAGE_MAX_BYTES } from "@machiayumi/contract/admin/content";
import sharp from "sharp";
import { adminProblem, problem } from "../http/problem.ts";
import type { Image } from "./tables.ts";

const MAX_MEGAPIXELS = 64;
const STORED_EDGE_PX = 1600;
const READABLE_FORMATS = ["jpeg", "png", "webp"];

function refuseAsUnreadable(): never {
  throw adminProblem("unreadable_image", "The file is not a JPEG, PNG or WebP picture, or it is damaged.");
}

/** Turns an upload upright, shrinks it for a phone and drops its metadata, which can say where it was taken. */
export async function prepareImage(upload: Uint8Array): Promise<Image & { extension: string }> {
  if (upload.byteLength > IMAGE_MAX_BYTES) {
    throw problem("body_too_large", `A picture may be up to ${IMAGE_MAX_BYTES / 1024 ** 2} MB.`);
  }
  if (upload.byteLength === 0) refuseAsUnreadable();

  // Reading the header decodes nothing. Cameras write harmless oddities, so only errors count as damage.
  const source = sharp(upload, { autoOrient: true, failOn: "error", limitInputPixels: false });
  const { format, width, height, hasAlpha } = await source.metadata().catch(refuseAsUnreadable);
  if (!READABLE_FORMATS.includes(format)) refuseAsUnreadable();
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw adminProblem("too_many_pixels", `A picture may have up to ${MAX_MEGAPIXELS} million pixels.`);
  }

  const { data, info } = await source
    .resize(STORED_EDGE_PX, STORED_EDGE_PX, { fit: "inside", withoutEnlargement: true })
    .toFormat(hasAlpha ? "webp" : "jpeg", { quality: 85 })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsUnreadable);
  return {
    bytes: data,
    width: info.width,
    height: info.height,
    contentType: `image/${info.format}`,
    extension: hasAlpha ? "webp" : "jpg",
  };
}
