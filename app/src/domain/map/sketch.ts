import { boundsOf } from "@machiayumi/contract/map/bounds";
import type { Stretches } from "@/services/map";

interface SketchPoint {
  x: number;
  y: number;
  /** It begins a stretch. */
  isFirst: boolean;
}

/** A step shorter than this cannot be seen, so a long path is left with few points. */
const SMALLEST_STEP = 1.5;
/** About 100 m. Without it, a few metres of GPS noise would be blown up to fill the box. */
const SMALLEST_SPAN_DEG = 0.001;

/** The path with north up and its true proportions, centred in a box and kept `margin` from its edges. */
export function sketchOf(stretches: Stretches, box: { width: number; height: number; margin: number }) {
  const { west, south, east, north } = boundsOf(stretches.flat());
  const middle = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const lngShrink = Math.cos((middle.lat * Math.PI) / 180);
  const scale = Math.min(
    (box.width - 2 * box.margin) / Math.max((east - west) * lngShrink, SMALLEST_SPAN_DEG),
    (box.height - 2 * box.margin) / Math.max(north - south, SMALLEST_SPAN_DEG),
  );

  const points: SketchPoint[] = [];
  for (const stretch of stretches) {
    stretch.forEach(({ lat, lng }, index) => {
      const x = box.width / 2 + (lng - middle.lng) * lngShrink * scale;
      const y = box.height / 2 - (lat - middle.lat) * scale;
      const last = points.at(-1) ?? { x, y };
      const isFirst = index === 0;
      const isLast = index === stretch.length - 1;
      if (isFirst || isLast || Math.hypot(x - last.x, y - last.y) >= SMALLEST_STEP) points.push({ x, y, isFirst });
    });
  }
  return points;
}
