import * as fc from "fast-check";
import { anchorAt, focalLength, placeArtwork, pointTo } from "../placement";
import { pitchOf, poseFacing, rolled } from "../pose";
import { DEGREE } from "../vector";

const FRAME = { width: 390, height: 800 };
const CENTRED = { x: expect.closeTo(0), y: expect.closeTo(0), turnDeg: expect.closeTo(0), isShown: true };
const atEyeLevel = (bearingDeg) => anchorAt(bearingDeg, 1.5);

const bearings = fc.integer({ min: 0, max: 360 });
const pitches = fc.integer({ min: -85, max: 85 });
const rolls = fc.integer({ min: -179, max: 179 });
const anchors = fc.tuple(bearings, fc.integer({ min: 0, max: 100 })).map((values) => anchorAt(...values));

test("facing 355°, an artwork at 5° is 10° to the right", () => {
  const { x } = placeArtwork(poseFacing(355, 0), atEyeLevel(5), FRAME);
  expect(Math.atan(x / focalLength(FRAME)) / DEGREE).toBeCloseTo(10);
});

test("an artwork behind the walker is hidden", () => {
  expect(placeArtwork(poseFacing(180, 0), atEyeLevel(0), FRAME).isShown).toBe(false);
});

test("an artwork above eye level is above the middle, and one on the ground is below it", () => {
  const yAt = (heightM) => placeArtwork(poseFacing(0, 0), anchorAt(0, heightM), FRAME).y;
  expect(yAt(5)).toBeLessThan(0);
  expect(yAt(0)).toBeGreaterThan(0);
});

test("looking straight at any artwork centres it", async () => {
  await fc.assert(fc.property(anchors, (anchor) => void expect(placeArtwork(anchor, anchor, FRAME)).toEqual(CENTRED)));
});

test("only the difference between the two bearings matters", async () => {
  await fc.assert(
    fc.property(bearings, fc.integer({ min: -25, max: 25 }), (bearing, offset) => {
      const { x } = placeArtwork(poseFacing(bearing, 0), atEyeLevel(bearing + offset), FRAME);
      expect(x).toBeCloseTo(placeArtwork(poseFacing(0, 0), atEyeLevel(offset), FRAME).x);
    }),
  );
});

test("the artwork stays level however the phone leans", async () => {
  await fc.assert(
    fc.property(anchors, rolls, (anchor, rollDeg) => {
      expect(placeArtwork(rolled(anchor, rollDeg), anchor, FRAME).turnDeg).toBeCloseTo(-rollDeg);
    }),
  );
});

test.each([
  { bearing: 300, pitch: 0, side: "right", arrowDeg: 90 },
  { bearing: 60, pitch: 0, side: "left", arrowDeg: -90 },
  { bearing: 170, pitch: 0, side: "left", arrowDeg: -90 },
  { bearing: 0, pitch: -70, side: "up", arrowDeg: 0 },
  { bearing: 0, pitch: 70, side: "down", arrowDeg: 180 },
])("facing $bearing° and tilted $pitch°, the way to north is $side", ({ bearing, pitch, side, arrowDeg }) => {
  const way = pointTo(poseFacing(bearing, pitch), atEyeLevel(0), FRAME);
  expect(way).toEqual({ side, arrowDeg: expect.closeTo(arrowDeg) });
});

test("with the phone's top edge to the right, an artwork to the right is towards that edge", () => {
  expect(pointTo(rolled(poseFacing(0, 0), 90), atEyeLevel(90), FRAME).arrowDeg).toBeCloseTo(0);
});

test("following the arrow from any pose brings the artwork on screen", async () => {
  await fc.assert(
    fc.property(anchors, bearings, pitches, (anchor, bearing, pitch) => {
      for (let step = 0; step < 60; step++) {
        const way = pointTo(poseFacing(bearing, pitch), anchor, FRAME);
        if (!way) break;
        bearing += 5 * Math.sin(way.arrowDeg * DEGREE);
        pitch += 5 * Math.cos(way.arrowDeg * DEGREE);
      }
      expect(placeArtwork(poseFacing(bearing, pitch), anchor, FRAME).isShown).toBe(true);
    }),
  );
});

test("the highest artwork is still short of straight up", () => {
  expect(pitchOf(anchorAt(0, 100))).toBeLessThan(85);
});
