import { IMPORT_LIMITS, refusalForSize } from "@machiayumi/contract/admin/imports";
import Encoding from "encoding-japanese";
import { ImportRefused } from "../refusal.ts";

export interface ImportFile {
  name: string;
  bytes: Buffer;
}

export function checkFileSize(byteCount: number): void {
  const refusal = refusalForSize(byteCount);
  if (refusal) throw new ImportRefused(refusal);
}

export function checkNesting(depth: number): void {
  if (depth > IMPORT_LIMITS.nesting) {
    throw new ImportRefused({ reason: "nested_too_deep", limit: IMPORT_LIMITS.nesting });
  }
}

export function hasSignature(bytes: Buffer, hex: string): boolean {
  return bytes.toString("hex", 0, hex.length / 2) === hex;
}

export function decodeText(bytes: Uint8Array): string {
  return Encoding.convert(bytes, { from: "AUTO", to: "UNICODE", type: "string" });
}
