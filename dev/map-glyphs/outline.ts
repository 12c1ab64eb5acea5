import type { Glyph } from "fontkit";
import { bezier, type Line } from "../sample-town/map/geometry/lines.ts";
import { union, type Shape } from "../sample-town/map/geometry/shapes.ts";

const CURVE_SHARES = [0.2, 0.4, 0.6, 0.8, 1];

/** A TrueType glyph's contours as straight pieces, in pixels from its origin on the baseline. */
export function outlineOf(glyph: Glyph, pixelsPerUnit: number): Shape {
  const contours: Line[] = [];
  let contour: Line = [];
  for (const { command, args } of glyph.path.commands) {
    const [x = 0, y = 0, endX = 0, endY = 0] = args.map((units) => units * pixelsPerUnit);
    if (command === "moveTo") {
      contour = [{ x, y }];
      contours.push(contour);
    } else if (command === "lineTo") {
      contour.push({ x, y });
    } else if (command === "quadraticCurveTo") {
      contour.push(...bezier([...contour.slice(-1), { x, y }, { x: endX, y: endY }], CURVE_SHARES));
    }
  }
  // Strokes that overlap would otherwise leave an edge inside the letter.
  return union(contours);
}
