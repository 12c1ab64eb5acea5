import { city, offsetPosition } from "@machiayumi/contract";
import * as fc from "fast-check";
import { anArAsset, aSpot } from "@/test/examples";
import { arPlaces, compassPoint } from "../gate";

const southOfCentre = (metres) => offsetPosition(city.centre, { northM: -metres });
const walker = (metres, fields = {}) => ({ ...southOfCentre(metres), t: 0, accuracyM: 8, isFresh: true, ...fields });
const gateFor = (me, asset = anArAsset()) => arPlaces([aSpot()], [asset], me)[0].gate;

test.each([
  { metres: 30, accuracyM: 30, gate: "open" },
  { metres: 31, accuracyM: 8, gate: "tooFar" },
  { metres: 0, accuracyM: 31, gate: "locating" },
  { metres: 100, accuracyM: 150, gate: "locating" },
  { metres: 2000, accuracyM: 150, gate: "tooFar" },
  { metres: 2000, accuracyM: Infinity, gate: "locating" },
])("$metres m away, give or take $accuracyM m, the gate is $gate", ({ metres, accuracyM, gate }) => {
  expect(gateFor(walker(metres, { accuracyM }))).toBe(gate);
});

test("with no fix, the position is still being found", () => {
  expect(gateFor(null)).toBe("locating");
});

test("the gate opens for exactly the fresh, accurate fixes within the artwork's own radius", async () => {
  const metresUpTo = (max) => fc.integer({ min: 1, max });
  await fc.assert(
    fc.property(
      metresUpTo(120),
      metresUpTo(100),
      metresUpTo(60),
      fc.boolean(),
      (metres, radius, accuracyM, isFresh) => {
        const gate = gateFor(walker(metres, { accuracyM, isFresh }), anArAsset({ triggerRadiusM: radius }));
        expect(gate === "open").toBe(isFresh && accuracyM <= 30 && metres <= radius);
      },
    ),
  );
});

describe("with a spot 100 m away and another 300 m away", () => {
  const spots = [aSpot({ id: "far", ...southOfCentre(300) }), aSpot({ id: "near", ...southOfCentre(100) })];
  const order = (...assets) => arPlaces(spots, assets.map(anArAsset), walker(0)).map(({ spot }) => spot.id);

  test("the nearer comes first", () => {
    expect(order({ spotId: "far" }, { spotId: "near" })).toEqual(["near", "far"]);
  });

  test("the farther comes first when only its radius reaches the walker", () => {
    expect(order({ spotId: "near" }, { spotId: "far", triggerRadiusM: 500 })).toEqual(["far", "near"]);
  });

  test("an artwork whose spot is not published is left out", () => {
    expect(order({ spotId: "withdrawn" }, { spotId: "near" })).toEqual(["near"]);
  });
});

test.each([
  [0, "n"],
  [22, "n"],
  [23, "ne"],
  [180, "s"],
  [337, "nw"],
  [359, "n"],
])("a bearing of %d° is called %s", (degrees, point) => {
  expect(compassPoint(degrees)).toBe(point);
});
