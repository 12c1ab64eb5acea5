import { distanceToLine } from "../sample-town/map/geometry/lines.ts";
import { contains, edgesOf, type Shape } from "../sample-town/map/geometry/shapes.ts";

// MapLibre's text shader expects exactly these.
const BORDER_PX = 3;
const VALUE_AT_EDGE = 192;
const VALUE_PER_PX = 32;

export interface DistanceField {
  left: number;
  /** Above the baseline. */
  top: number;
  width: number;
  height: number;
  /** One byte a pixel, from the top row down, with a border that `width` and `height` leave out. */
  bitmap?: Uint8Array;
}

export function distanceFieldOf(outline: Shape): DistanceField {
  if (outline.length === 0) return { left: 0, top: 0, width: 0, height: 0 };

  const xs = outline.flat().map(({ x }) => x);
  const ys = outline.flat().map(({ y }) => y);
  const left = Math.floor(Math.min(...xs));
  const top = Math.ceil(Math.max(...ys));
  const width = Math.ceil(Math.max(...xs)) - left;
  const height = top - Math.floor(Math.min(...ys));

  const edges = edgesOf(outline);
  const columns = width + 2 * BORDER_PX;
  const rows = height + 2 * BORDER_PX;
  const values = Uint8ClampedArray.from({ length: columns * rows }, (_, index) => {
    const x = left - BORDER_PX + (index % columns) + 0.5;
    const y = top + BORDER_PX - Math.floor(index / columns) - 0.5;
    const toEdge = Math.min(...edges.map((edge) => distanceToLine(edge, { x, y })));
    return VALUE_AT_EDGE + (contains(outline, { x, y }) ? toEdge : -toEdge) * VALUE_PER_PX;
  });
  return { left, top, width, height, bitmap: Uint8Array.from(values) };
}
