import type { Feature, Geometry, Position } from "geojson";
import type { Line } from "./geometry/lines.ts";
import { positionOf, type Point } from "./geometry/points.ts";
import { edgesOf, pieces, type Shape } from "./geometry/shapes.ts";
import type { Named } from "./plan/names.ts";

/** Properties in the Protomaps schema. A feature is left out of the tiles below its `min_zoom`. */
export interface Tags {
  kind: string;
  min_zoom: number;
  [tag: string]: string | number | boolean;
}

export type MapFeature = Feature<Geometry, Tags>;

function coordinatesOf(point: Point): Position {
  const { lat, lng } = positionOf(point);
  return [lng, lat];
}

export function nameTags({ name, nameEn }: Named) {
  return { name, "name:ja": name, "name:en": nameEn, script: "Mixed-Japanese" };
}

export function pointFeature(at: Point, properties: Tags): MapFeature {
  return { type: "Feature", properties, geometry: { type: "Point", coordinates: coordinatesOf(at) } };
}

export function lineFeature(lines: Line[], properties: Tags): MapFeature {
  const coordinates = lines.map((line) => line.map(coordinatesOf));
  return { type: "Feature", properties, geometry: { type: "MultiLineString", coordinates } };
}

export function areaFeature(shapes: Shape[], properties: Tags): MapFeature {
  const coordinates = shapes.flatMap(pieces).map((piece) => edgesOf(piece).map((ring) => ring.map(coordinatesOf)));
  return { type: "Feature", properties, geometry: { type: "MultiPolygon", coordinates } };
}
