import { describe, expect, it } from "vitest";
import { grown, linesInside, overlap, union } from "../geometry/shapes.ts";
import { archive, archiveBytes, cityTiles, drawnIn } from "./read-archive.ts";

// Shrunk by a metre, because tiles round their coordinates.
const water = grown(union(await drawnIn("water", ({ kind }) => kind === "ocean" || kind === "water")), -1);

describe("the sample town's archive", () => {
  it("holds the layers of the Protomaps schema", async () => {
    const names = (await cityTiles(15)).flatMap(({ layers }) => Object.keys(layers));
    expect(new Set(names)).toEqual(new Set(["earth", "water", "landuse", "roads", "buildings", "places", "pois"]));
  });

  it("states zooms and bounds that reach beyond the city's", async () => {
    expect(await archive.getHeader()).toMatchObject({
      minZoom: 9,
      maxZoom: 15,
      minLon: 130.35,
      minLat: 32.955,
      maxLon: 130.51,
      maxLat: 33.095,
    });
  });

  it.each([9, 10, 11, 12, 13, 14, 15])("has land or sea in every tile of the city at zoom %i", async (zoom) => {
    expect((await cityTiles(zoom)).filter(({ layers }) => !layers.earth && !layers.water)).toEqual([]);
  });

  it("has bridges over the water", async () => {
    const bridges = await drawnIn("roads", ({ is_bridge }) => is_bridge);
    expect(linesInside(bridges, water).length).toBeGreaterThanOrEqual(5);
  });

  it("has no other street in the water", async () => {
    const streets = await drawnIn("roads", ({ kind, is_bridge }) => kind !== "rail" && !is_bridge);
    expect(linesInside(streets, water)).toEqual([]);
  });

  it("has no building in the water", async () => {
    expect(overlap(await drawnIn("buildings"), water)).toEqual([]);
  });

  it("adds less than 2 MB to the app", () => {
    expect(archiveBytes.length).toBeLessThan(2_000_000);
  });
});
