import { checkFileSize, decodeText } from "../files/import-file.ts";
import { isZip, unzip } from "../files/zip.ts";
import { ImportRefused } from "../refusal.ts";
import type { Drawing } from "./drawing.ts";
import { readGeoJson } from "./read-geojson.ts";
import { readGpxOrKml } from "./read-gpx-or-kml.ts";

function kmlInside(kmz: Buffer): Uint8Array {
  const [kml] = Object.values(unzip(kmz, /\.kml$/i));
  if (!kml) throw new ImportRefused({ reason: "not_a_route_file" });
  checkFileSize(kml.length);
  return kml;
}

function readText(text: string): Drawing {
  if (/^[{[]/.test(text)) return readGeoJson(text);
  if (/<(\w+:)?(gpx|kml)\b/.test(text)) return readGpxOrKml(text);
  throw new ImportRefused({ reason: "not_a_route_file" });
}

export function readDrawing(bytes: Buffer): Drawing {
  checkFileSize(bytes.length);
  const drawing = readText(decodeText(isZip(bytes) ? kmlInside(bytes) : bytes).trim());
  if (drawing.lines.length === 0) throw new ImportRefused({ reason: "no_lines" });
  return drawing;
}
