import workerUrl from "maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url";
import { Protocol } from "pmtiles";

const archives = new Protocol();

/** The library is large, so the rest of a page never waits for it. */
export async function loadMapLibre() {
  const mapLibre = await import("maplibre-gl");
  mapLibre.setWorkerUrl(workerUrl);
  mapLibre.addProtocol("pmtiles", archives.tile);
  return mapLibre;
}
