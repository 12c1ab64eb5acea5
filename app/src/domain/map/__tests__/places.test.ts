import { SPOT_CATEGORIES } from "@machiayumi/contract";
import * as fc from "fast-check";
import { aSpot } from "@/test/examples";
import { eastOfCentre } from "@/test/map";
import { inCategories, markersOf, placesAt } from "../places";

/** Crowded into a few metres, so that many share a position. */
const crowds = fc
  .array(fc.double({ min: 0, max: 8, noNaN: true }), { maxLength: 40 })
  .map((offsets) => offsets.map((eastM, index) => aSpot({ id: `s${index}`, ...eastOfCentre(eastM) })));

test("every spot is behind exactly one marker", async () => {
  await fc.assert(
    fc.property(crowds, (spots) => {
      const reached = markersOf(spots).flatMap((marker) => placesAt(marker, spots));
      expect(reached.map(({ id }) => id).sort()).toEqual(spots.map(({ id }) => id).sort());
    }),
  );
});

test("a marker counts the spots that it opens", async () => {
  await fc.assert(
    fc.property(crowds, (spots) => {
      for (const marker of markersOf(spots)) expect(placesAt(marker, spots)).toHaveLength(marker.count);
    }),
  );
});

test("several chips together show each of their categories", () => {
  const spots = SPOT_CATEGORIES.map((category) => aSpot({ id: category, category }));
  expect(inCategories(spots, ["tourism", "arSpot"]).map(({ id }) => id)).toEqual(["tourism", "arSpot"]);
});
