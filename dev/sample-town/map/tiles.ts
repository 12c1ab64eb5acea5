import { city } from "@machiayumi/contract";
import { GeoJSONVT } from "@maplibre/geojson-vt";
import { fromGeojsonVt } from "@maplibre/vt-pbf";
import { zxyToTileId } from "pmtiles";
import type { MapFeature } from "./features.ts";
import { radians } from "./geometry/points.ts";

export interface Tile {
  id: number;
  bytes: Uint8Array;
}

export const MIN_ZOOM = 9;
export const MAX_ZOOM = 15;

// A screen that is centred on the city's edge also shows what lies beyond it.
const MARGIN_DEG = 0.04;
export const COVERAGE = {
  west: city.bounds.west - MARGIN_DEG,
  south: city.bounds.south - MARGIN_DEG,
  east: city.bounds.east + MARGIN_DEG,
  north: city.bounds.north + MARGIN_DEG,
};

function range(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export function tilesCovering({ west, south, east, north }: typeof city.bounds, zoom: number) {
  const column = (lng: number) => Math.floor((lng / 360 + 0.5) * 2 ** zoom);
  const row = (lat: number) => Math.floor((0.5 - Math.asinh(Math.tan(radians(lat))) / (2 * Math.PI)) * 2 ** zoom);
  return range(column(west), column(east)).flatMap((x) => range(row(north), row(south)).map((y) => ({ x, y })));
}

function tilesAtZoom(layers: Record<string, MapFeature[]>, zoom: number): Tile[] {
  const indexes = Object.entries(layers).map(([name, all]) => {
    const features = all.filter(({ properties }) => properties.min_zoom <= zoom);
    return { name, index: new GeoJSONVT({ type: "FeatureCollection", features }, { maxZoom: MAX_ZOOM, tolerance: 1 }) };
  });
  return tilesCovering(COVERAGE, zoom).map(({ x, y }) => {
    const content = indexes.map(({ name, index }) => [name, index.getTile(zoom, x, y) ?? { features: [] }] as const);
    const bytes = fromGeojsonVt(Object.fromEntries(content), { version: 2, extent: 4096 });
    return { id: zxyToTileId(zoom, x, y), bytes };
  });
}

export function cutIntoTiles(layers: Record<string, MapFeature[]>): Tile[] {
  return range(MIN_ZOOM, MAX_ZOOM).flatMap((zoom) => tilesAtZoom(layers, zoom));
}
