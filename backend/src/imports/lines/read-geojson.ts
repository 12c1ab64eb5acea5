import { z } from "zod";
import { checkNesting } from "../files/import-file.ts";
import { asRefusal, ImportRefused } from "../refusal.ts";
import { meaningsOf } from "../spreadsheets/column-names.ts";
import { Drawing } from "./drawing.ts";

const TOKYO_DATUM = /EPSG:+4301$/;

/** One level of any GeoJSON object. What it holds is checked on the way down. */
const objectSchema = z.object({
  type: z.string().regex(/^(Feature|(Feature|Geometry)Collection|(Multi)?(Point|LineString|Polygon))$/),
  name: z.string().catch(""),
  crs: z
    .object({ properties: z.object({ name: z.string() }) })
    .optional()
    .catch(undefined),
  properties: z.record(z.string(), z.unknown()).catch({}),
  features: z.array(z.unknown()).default([]),
  geometries: z.array(z.unknown()).default([]),
  geometry: z.unknown().optional(),
  coordinates: z.array(z.unknown()).nullish(),
});
const pointSchema = z.array(z.union([z.number(), z.string(), z.null()]));

function parseJson(text: string): unknown {
  let depth = 0;
  for (const [token] of text.matchAll(/"[^"\\]*(?:\\.[^"\\]*)*"?|[[\]{}]/g)) {
    if (token === "[" || token === "{") depth += 1;
    if (token === "]" || token === "}") depth -= 1;
    checkNesting(depth);
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    throw asRefusal(error);
  }
}

/** A feature's properties are named as freely as a table's columns. */
function nameAmong(properties: Record<string, unknown>): string | undefined {
  const names = Object.entries(properties).flatMap(([key, value]) => {
    const meaning = meaningsOf(key).find(({ field }) => field === "name");
    return meaning && typeof value === "string" ? [{ value, rank: meaning.rank }] : [];
  });
  return names.sort((a, b) => a.rank - b.rank)[0]?.value;
}

function addLine(drawing: Drawing, points: unknown, name: string): void {
  if (!Array.isArray(points)) drawing.refusePoint(JSON.stringify(points));
  for (const point of points) {
    const [lng, lat] = pointSchema.safeParse(point).data ?? drawing.refusePoint(JSON.stringify(point));
    drawing.addPoint(lng, lat);
  }
  drawing.endLine(name);
}

function addObject(drawing: Drawing, value: unknown, outerName: string): void {
  const object = objectSchema.safeParse(value).data;
  if (!object) throw new ImportRefused({ reason: "not_a_route_file" });
  const oldDatum = object.crs?.properties.name.match(TOKYO_DATUM);
  if (oldDatum) throw new ImportRefused({ reason: "old_datum", value: oldDatum[0] });

  drawing.title ||= object.name;
  const name = nameAmong(object.properties) ?? outerName;
  const coordinates = object.coordinates ?? [];
  if (object.type === "LineString") addLine(drawing, coordinates, name);
  if (object.type === "MultiLineString") for (const points of coordinates) addLine(drawing, points, name);
  for (const inner of [...object.features, ...object.geometries, object.geometry]) {
    if (inner) addObject(drawing, inner, name);
  }
}

export function readGeoJson(text: string): Drawing {
  const drawing = new Drawing();
  for (const object of [parseJson(text)].flat()) addObject(drawing, object, "");
  return drawing;
}
