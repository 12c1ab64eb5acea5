import type { LatLng } from "@machiayumi/contract";
import { IMPORT_LIMITS } from "@machiayumi/contract/admin/imports";
import { ImportRefused } from "../refusal.ts";
import { excerpt } from "../wording.ts";

export interface Line {
  name: string;
  points: LatLng[];
}

type Degrees = string | number | null | undefined;

function toNumber(degrees: Degrees): number {
  const text = String(degrees).trim();
  return text === "" ? NaN : Number(text.replace(",", "."));
}

/** Collects a file's lines point by point, whatever its format, and refuses as soon as a limit is passed. */
export class Drawing {
  title = "";
  readonly lines: Line[] = [];
  #points: LatLng[] = [];
  #pointCount = 0;

  addPoint(longitude: Degrees, latitude: Degrees): void {
    this.#pointCount += 1;
    if (this.#pointCount > IMPORT_LIMITS.points) {
      throw new ImportRefused({ reason: "too_many_points", limit: IMPORT_LIMITS.points });
    }
    const lat = toNumber(latitude);
    const lng = toNumber(longitude);
    if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) this.refusePoint([longitude, latitude].join(", "));
    // A receiver with no fix writes 0, 0.
    if (lat !== 0 || lng !== 0) this.#points.push({ lat, lng });
  }

  /** Leaving a bad point out would draw a short cut that the route does not take. */
  refusePoint(written: string): never {
    throw new ImportRefused({ reason: "bad_point", at: this.lines.length + 1, value: excerpt(written) });
  }

  endLine(name = ""): void {
    const points = this.#points;
    this.#points = [];
    const goesSomewhere = points.some(({ lat, lng }) => lat !== points[0]?.lat || lng !== points[0].lng);
    if (goesSomewhere) this.lines.push({ name, points });
    if (this.lines.length > IMPORT_LIMITS.lines) {
      throw new ImportRefused({ reason: "too_many_lines", limit: IMPORT_LIMITS.lines });
    }
  }
}
