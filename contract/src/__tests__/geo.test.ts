import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { bearingDeg, haversineM, nearestFirst, offsetPosition, pathLengthM, walkingMinutes } from "../geo.ts";

const origin = { lat: 33, lng: 130.4 };
const upTo = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
const anywhere = fc.record({ lat: upTo(90), lng: upTo(180) });

describe("a distance", () => {
  it.each([
    ["a thousandth of a degree north", origin, { lat: 33.001, lng: 130.4 }, 111],
    ["a step across the date line", { lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 }, 111],
    ["the far side of the Earth", origin, { lat: -33, lng: -49.6 }, 20_015_114],
  ])("is right for %s", (_, from, to, metres) => {
    expect(haversineM(from, to)).toBeCloseTo(metres, 0);
  });

  it("is the same both ways", async () => {
    await fc.assert(
      fc.property(anywhere, anywhere, (a, b) => {
        expect(haversineM(a, b)).toBeCloseTo(haversineM(b, a));
      }),
    );
  });

  it("is never shortened by a detour", async () => {
    await fc.assert(
      fc.property(anywhere, anywhere, anywhere, (from, via, to) => {
        expect(pathLengthM([from, via, to])).toBeGreaterThan(haversineM(from, to) - 1);
      }),
    );
  });

  it.each([[[]], [[origin]]])("along the path %j is zero", (points) => {
    expect(pathLengthM(points)).toBe(0);
  });

  it("to an offset position is the offset's length, within a metre across a town", async () => {
    await fc.assert(
      fc.property(upTo(3000), upTo(3000), (eastM, northM) => {
        expect(haversineM(origin, offsetPosition(origin, { eastM, northM }))).toBeCloseTo(Math.hypot(eastM, northM), 0);
      }),
    );
  });
});

describe("a bearing", () => {
  it.each([
    [{ northM: 100 }, 0],
    [{ eastM: 100 }, 90],
    [{ northM: -100 }, 180],
    [{ eastM: -100, northM: 100 }, 315],
  ])("towards %j is %i degrees", (offset, degrees) => {
    expect(bearingDeg(origin, offsetPosition(origin, offset))).toBeCloseTo(degrees);
  });

  it("is always from 0 up to 360", async () => {
    await fc.assert(
      fc.property(anywhere, anywhere, (from, to) => {
        expect(bearingDeg(from, to)).toSatisfy((degrees) => degrees >= 0 && degrees < 360);
      }),
    );
  });
});

it("orders places from the nearest, with their distances", () => {
  const [far, near] = [900, 80].map((northM) => offsetPosition(origin, { northM }));

  expect(nearestFirst([far, near], origin)).toEqual([
    { place: near, distanceM: expect.closeTo(80) },
    { place: far, distanceM: expect.closeTo(900) },
  ]);
});

it.each([
  [0, 1],
  [1000, 15],
])("estimates a walk of %i m at %i min", (lengthM, minutes) => {
  expect(walkingMinutes(lengthM)).toBe(minutes);
});
