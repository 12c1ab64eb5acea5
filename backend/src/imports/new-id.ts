import { randomBytes } from "node:crypto";

/** Shorter than a uuid, which keeps a spot's QR code coarse enough to scan from a distance. */
export function newContentId(): string {
  return randomBytes(8).toString("hex");
}
