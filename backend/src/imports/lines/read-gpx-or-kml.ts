import { visitXml, type XmlElement } from "../files/xml.ts";
import { Drawing } from "./drawing.ts";

const TITLED_TAGS = ["gpx", "metadata", "Document"];

/** KML separates its points with spaces, but files edited by hand also have spaces beside the commas. */
function addKmlPoints(drawing: Drawing, coordinates: string): void {
  const tidied = coordinates.replace(/\s+/g, " ").replace(/ ?, ?/g, ",");
  for (const [point] of tidied.matchAll(/\S+/g)) {
    const numbers = point.split(",");
    if (numbers.length > 3) drawing.refusePoint(point);
    drawing.addPoint(numbers[0], numbers[1]);
  }
}

export function readGpxOrKml(xml: string): Drawing {
  const drawing = new Drawing();
  const names = new WeakMap<XmlElement, string>();
  let namedLineCount = 0;

  visitXml(xml, (element) => {
    const { tag, attributes, text, parent } = element;
    if (!parent) return;

    switch (tag) {
      case "name":
        names.set(parent, text);
        if (TITLED_TAGS.includes(parent.tag)) drawing.title ||= text;
        break;
      case "trkpt":
      case "rtept":
        drawing.addPoint(attributes.lon, attributes.lat);
        break;
      case "coordinates":
        if (parent.tag === "LineString") addKmlPoints(drawing, text);
        break;
      case "coord": {
        const [lng, lat] = text.trim().split(/\s+/);
        drawing.addPoint(lng, lat);
        break;
      }
      case "trkseg":
      case "LineString":
      case "Track":
        drawing.endLine();
        break;
      case "trk":
      case "rte":
      case "Placemark":
        // The name may come after the lines that it belongs to.
        drawing.endLine();
        for (const line of drawing.lines.slice(namedLineCount)) line.name = names.get(element) ?? "";
        namedLineCount = drawing.lines.length;
        break;
    }
  });
  return drawing;
}
