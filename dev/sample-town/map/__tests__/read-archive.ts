import { readFile } from "node:fs/promises";
import { city } from "@machiayumi/contract";
import { VectorTile } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";
import { FileSource, PMTiles } from "pmtiles";
import { tilesCovering } from "../tiles.ts";

const METRES_PER_DEGREE = 111_195;

export const archiveBytes = await readFile(new URL("../../../../city/map.pmtiles", import.meta.url));
export const archive = new PMTiles(new FileSource(new File([archiveBytes], "map.pmtiles")));

export function metresFromCentre([lng, lat]) {
  return {
    x: (lng - city.centre.lng) * METRES_PER_DEGREE * Math.cos((city.centre.lat * Math.PI) / 180),
    y: (lat - city.centre.lat) * METRES_PER_DEGREE,
  };
}

export function cityTiles(zoom) {
  return Promise.all(
    tilesCovering(city.bounds, zoom).map(async ({ x, y }) => {
      const { data } = await archive.getZxy(zoom, x, y);
      return { x, y, layers: new VectorTile(new PbfReader(data)).layers };
    }),
  );
}

/** The lines or rings that a layer draws at the closest zoom, in metres. */
export async function drawnIn(layerName, isWanted = (_properties) => true) {
  return (await cityTiles(15)).flatMap(({ x, y, layers }) => {
    const layer = layers[layerName];
    return Array.from({ length: layer?.length ?? 0 }, (_, index) => layer.feature(index).toGeoJSON(x, y, 15))
      .filter(({ properties }) => isWanted(properties))
      .flatMap(({ geometry: { type, coordinates } }) => {
        if (type === "LineString") return [coordinates];
        return type === "MultiPolygon" ? coordinates.flat() : coordinates;
      })
      .map((line) => line.map(metresFromCentre));
  });
}
