import { hash } from "node:crypto";

/**
 * A device id is the walker's only credential, so the server keeps just half of its SHA-256, written as a UUID.
 * The result is no secret: staff may see it, and it does not work as that walker's bearer.
 */
export function walkerIdOf(deviceId: string): string {
  return hash("sha256", deviceId.toLowerCase()).replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, "$1-$2-$3-$4-$5");
}
