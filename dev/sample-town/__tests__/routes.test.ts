import { city, routeSchema } from "@machiayumi/contract";
import { describe, expect, it } from "vitest";
import { drawnIn, metresFromCentre } from "../map/__tests__/read-archive.ts";
import { distanceToLine } from "../map/geometry/lines.ts";
import { walk } from "../map/walk.ts";
import { sampleRoutes } from "../routes.ts";

const namedStreets = await drawnIn("roads", ({ name }) => name);
const isOnAStreet = ([lat, lng]) =>
  namedStreets.some((street) => distanceToLine(street, metresFromCentre([lng, lat])) < 1);

describe.each(sampleRoutes())("sample route $id", (route) => {
  it("is valid content", () => {
    expect(routeSchema.parse(route)).toEqual(route);
  });

  it("is between 1.5 and 5 km long", () => {
    expect(route.lengthM).toBeGreaterThanOrEqual(1500);
    expect(route.lengthM).toBeLessThanOrEqual(5000);
  });

  it("stays within a metre of the streets that the map draws", () => {
    expect(route.polyline.filter((position) => !isOnAStreet(position))).toEqual([]);
  });
});

describe("walking in the sample town", () => {
  it("can start from the city's centre, which is on a street", () => {
    expect(isOnAStreet([city.centre.lat, city.centre.lng])).toBe(true);
  });

  it("refuses a leg that no street makes", () => {
    expect(() => walk("-220,1170 290,-150")).toThrow("No street runs from -220,1170 to 290,-150.");
  });
});
