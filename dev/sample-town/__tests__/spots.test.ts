import { city, pathLengthM, spotSchema } from "@machiayumi/contract";
import { describe, expect, it } from "vitest";
import { point } from "../map/geometry/points.ts";
import { contains, without } from "../map/geometry/shapes.ts";
import { LAND, PONDS, RIVER } from "../map/plan/terrain.ts";
import { PLANNED_SPOTS, sampleSpots } from "../spots.ts";

const spots = sampleSpots({ today: "2027-02-01", picture: (name) => `/images/${name}.webp` });
const positionOfSpot = (spotId) => {
  const { lat, lng } = spots.find(({ id }) => id === spotId);
  return { lat, lng };
};

describe("the sample spots", () => {
  it("are valid content", () => {
    expect(spots.map((spot) => spotSchema.parse(spot))).toEqual(spots);
  });

  it("are numbered s1 to s40", () => {
    const expected = Array.from({ length: 40 }, (_, index) => `s${index + 1}`);
    expect(spots.map(({ id }) => id).sort()).toEqual(expected.sort());
  });

  it("lie within the city's bounds", () => {
    const { west, south, east, north } = city.bounds;
    expect(spots.filter(({ lat, lng }) => lng < west || lng > east || lat < south || lat > north)).toEqual([]);
  });

  it("stand on dry land", () => {
    const dryLand = without(LAND, RIVER, PONDS);
    const planned = Object.values(PLANNED_SPOTS).flat();
    expect(planned.filter(({ at }) => !contains(dryLand, point(at)))).toEqual([]);
  });

  it("put the health centre and the children's hall on one position", () => {
    expect(positionOfSpot("s27")).toEqual(positionOfSpot("s24"));
  });

  it("keep the stamp rally within a morning's walk", () => {
    expect(pathLengthM(["s10", "s1", "s3", "s2", "s9"].map(positionOfSpot))).toBeLessThan(4000);
  });
});
