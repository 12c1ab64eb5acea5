import { city, offsetPosition } from "@machiayumi/contract";
import * as fc from "fast-check";
import { sketchOf } from "../sketch";

const BOX = { width: 120, height: 120, margin: 10 };
const at = (eastM, northM) => offsetPosition(city.centre, { eastM, northM });
const rounded = (sketch) => sketch.map(({ x, y }) => [Math.round(x), Math.round(y)]);

test("north is up, and the proportions are true", () => {
  expect(rounded(sketchOf([[at(0, 0), at(1000, 0), at(1000, 500)]], BOX))).toEqual([
    [10, 85],
    [110, 85],
    [110, 35],
  ]);
});

test("any path stays inside the margins", async () => {
  const metres = fc.integer({ min: -20_000, max: 20_000 });
  const stretches = fc.array(fc.array(fc.tuple(metres, metres).map(([east, north]) => at(east, north))));
  await fc.assert(
    fc.property(stretches, (path) => {
      const coordinates = rounded(sketchOf(path, BOX)).flat();
      expect(coordinates.filter((value) => !(value >= 10 && value <= 110))).toEqual([]);
    }),
  );
});

test("a few metres of noise stay a dot in the middle", () => {
  const [from, to] = sketchOf([[at(0, 0), at(3, 0)]], BOX);
  expect(to.x - from.x).toBeLessThan(3);
});

test("twenty thousand points are drawn with under a hundred", () => {
  const path = Array.from({ length: 20_000 }, (_, index) => at(index, 0));
  expect(sketchOf([path], BOX).length).toBeLessThan(100);
});

test("each stretch begins anew", () => {
  const before = [at(0, 0), at(100, 0)];
  const after = [at(900, 0), at(1000, 0)];
  expect(sketchOf([before, after], BOX).map(({ isFirst }) => isFirst)).toEqual([true, false, true, false]);
});
