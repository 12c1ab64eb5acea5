import { haversineM, ROUTE_MAX_POINTS, type LatLng } from "@machiayumi/contract";
import { LINE_JOIN_M } from "@machiayumi/contract/admin/imports";
import { ImportRefused } from "../refusal.ts";
import type { Line } from "./drawing.ts";

function meet(a: LatLng | undefined, b: LatLng | undefined): boolean {
  return a !== undefined && b !== undefined && haversineM(a, b) <= LINE_JOIN_M;
}

/** The path with the piece added at whichever end it meets. Pieces are often drawn backwards. */
function extend(path: LatLng[], piece: LatLng[]): LatLng[] | undefined {
  if (path.length === 0 || meet(path.at(-1), piece[0])) return path.concat(piece);
  if (meet(piece.at(-1), path[0])) return piece.concat(path);
  if (meet(path.at(-1), piece.at(-1))) return path.concat(piece.toReversed());
  if (meet(piece[0], path[0])) return piece.toReversed().concat(path);
  return undefined;
}

/** Makes one path of the chosen lines, and refuses to bridge a gap between them. */
export function joinLines(lines: Line[], numbers: number[]): LatLng[] {
  const waiting = new Map<number, LatLng[]>();
  for (const number of numbers) {
    const line = lines[number - 1];
    if (!line) throw new ImportRefused({ reason: "unknown_line", at: number, limit: lines.length });
    waiting.set(number, line.points);
  }

  let path: LatLng[] = [];
  while (waiting.size > 0) {
    const countBefore = waiting.size;
    for (const [number, piece] of waiting) {
      const longer = extend(path, piece);
      if (!longer) continue;
      if (longer.length > ROUTE_MAX_POINTS) {
        throw new ImportRefused({ reason: "route_too_detailed", limit: ROUTE_MAX_POINTS });
      }
      path = longer;
      waiting.delete(number);
    }
    if (waiting.size === countBefore) throw new ImportRefused({ reason: "lines_apart", at: [...waiting.keys()][0] });
  }
  return path;
}
