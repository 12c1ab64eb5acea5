import writeXlsxFile from "write-excel-file/node";

export function textFile(text, name = "list.csv") {
  return { name, bytes: Buffer.from(text) };
}

export function csvFile(...lines) {
  return textFile(lines.join("\r\n"));
}

/** Takes each sheet's rows under its name. */
export async function workbookFile(sheets) {
  const bytes = await writeXlsxFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
  return { name: "list.xlsx", bytes };
}

/** Each line is a list of [longitude, latitude]. */
export function geoJsonOf(...lines) {
  const features = lines.map((coordinates) => ({ type: "Feature", geometry: { type: "LineString", coordinates } }));
  return Buffer.from(JSON.stringify({ type: "FeatureCollection", features }));
}

/** A line along one meridian, on which 0.009° is 1,001 m. */
export function northward(...latitudes) {
  return latitudes.map((lat) => [130.43, lat]);
}

export async function refusalFrom(attempt) {
  try {
    await attempt();
  } catch (error) {
    return error.refusal ?? error;
  }
}
