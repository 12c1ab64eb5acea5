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

export function readDrawing(bytes: Buffer): Drawing {
  checkFileSize(bytes.length);
  const text = decodeText(isZip(bytes) ? kmlInside(bytes) : bytes).trim();
  if (!/^[<{[]/.test(text)) throw new ImportRefused({ reason: "not_a_route_file" });

  const drawing = text.startsWith("<") ? readGpxOrKml(text) : readGeoJson(text);
  if (drawing.lines.length === 0) throw new ImportRefused({ reason: "no_lines" });
  return drawing;
}
