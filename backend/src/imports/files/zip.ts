import { BYTES_PER_MB, IMPORT_LIMITS } from "@machiayumi/contract/admin/imports";
import { unzipSync, type Unzipped } from "fflate";
import { asRefusal, ImportRefused } from "../refusal.ts";
import { hasSignature } from "./import-file.ts";

export function isZip(bytes: Buffer): boolean {
  return hasSignature(bytes, "504b0304");
}

function unpackedSize(bytes: Buffer): number {
  let total = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      total += originalSize;
      return false;
    },
  });
  return total;
}

/** The declared sizes can be trusted as a bound, because fflate keeps no more of an entry than it declares. */
export function unzip(bytes: Buffer, wanted: RegExp): Unzipped {
  try {
    if (unpackedSize(bytes) > IMPORT_LIMITS.unpackedMb * BYTES_PER_MB) {
      throw new ImportRefused({ reason: "unpacks_too_large", limit: IMPORT_LIMITS.unpackedMb });
    }
    return unzipSync(bytes, { filter: ({ name }) => wanted.test(name) });
  } catch (error) {
    throw asRefusal(error);
  }
}
