import tiles from "@machiayumi/city/map.pmtiles";
import { Asset } from "expo-asset";
import * as mapLibre from "maplibre-gl";
import { FileSource, PMTiles, Protocol } from "pmtiles";
import { PIN_SIZE } from "@/constants/pins";
import { PIN_IMAGES } from "@/services/map/pin-images";

// metro.config.cjs puts it there.
const WORKER_URL = "/dist/maplibre-gl-worker.mjs";

export const TILES_NAME = "city.pmtiles";

async function start() {
  // Metro answers no Range requests, so the archive is fetched whole.
  const archive = await (await fetch(Asset.fromModule(tiles).uri)).blob();
  const archives = new Protocol();
  archives.add(new PMTiles(new FileSource(new File([archive], TILES_NAME))));
  mapLibre.addProtocol("pmtiles", archives.tile);
  mapLibre.setWorkerUrl(WORKER_URL);
  return mapLibre;
}

export const engine = start();

export async function addPinImages(map: mapLibre.Map): Promise<void> {
  await Promise.all(
    Object.entries(PIN_IMAGES).map(async ([name, asset]) => {
      const { data } = await map.loadImage(Asset.fromModule(asset).uri);
      map.addImage(name, data, { pixelRatio: data.width / PIN_SIZE });
    }),
  );
}
