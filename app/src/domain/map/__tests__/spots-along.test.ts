import { city, offsetPosition } from "@machiayumi/contract";
import * as fc from "fast-check";
import { aSpot } from "@/test/examples";
import { eastOfCentre } from "@/test/map";
import { spotsAlong } from "../spots-along";

const STREET = [city.centre, eastOfCentre(2000)];
const spotAt = (eastM, northM = 0) => aSpot({ id: `at-${eastM}`, ...offsetPosition(city.centre, { eastM, northM }) });
const anywhereAlong = fc.integer({ min: 0, max: 2000 });

test("a spot up to 55 m beside the path is on it, however far the nearest corner is", async () => {
  await fc.assert(
    fc.property(anywhereAlong, fc.integer({ min: -55, max: 55 }), (eastM, northM) => {
      expect(spotsAlong(STREET, [spotAt(eastM, northM)])).toHaveLength(1);
    }),
  );
});

test("a spot more than 60 m away is not", async () => {
  await fc.assert(
    fc.property(anywhereAlong, fc.integer({ min: 61, max: 500 }), (eastM, northM) => {
      expect(spotsAlong(STREET, [spotAt(eastM, northM)])).toEqual([]);
    }),
  );
});

test("on a walk there and back, each spot comes once, in walking order", () => {
  const spots = spotsAlong([...STREET, city.centre], [spotAt(1500), spotAt(200), spotAt(900)]);
  expect(spots.map(({ id }) => id)).toEqual(["at-200", "at-900", "at-1500"]);
});
