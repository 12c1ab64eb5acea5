import { IMPORT_LIMITS } from "@machiayumi/contract/admin/imports";
import { strToU8, zipSync } from "fflate";
import { describe, expect, it } from "vitest";
import { readDrawing } from "../lines/read-drawing.ts";
import { geoJsonOf, northward, refusalFrom } from "./files.ts";

const points = [
  { lat: 33.02, lng: 130.43 },
  { lat: 33.029, lng: 130.43 },
];
const LINE = northward(33.02, 33.029);
const SEGMENT =
  '<trkseg><trkpt lat="33.02" lon="130.43"><name>始点</name></trkpt><trkpt lat="33.029" lon="130.43"/></trkseg>';
const lineString = (coordinates) => `<LineString><coordinates>${coordinates}</coordinates></LineString>`;
const kml = (geometry) => `<kml><Document><Placemark>${geometry}<name>港</name></Placemark></Document></kml>`;
const KML_LINE = lineString("130.43,33.02,0\n130.43,33.029,0");

const linesIn = (contents) => readDrawing(Buffer.from(contents)).lines;

describe("a line and its name", () => {
  it.each([
    ["a GPX track", `<gpx><wpt lat="1" lon="1"/><trk><name>港</name><trkseg/>${SEGMENT}</trk></gpx>`],
    [
      "a GPX route",
      '<gpx><rte><name>港</name><rtept lat="33.02" lon="130.43"/><rtept lat="33.029" lon="130.43"/></rte></gpx>',
    ],
    ["KML", `\uFEFF<?xml version="1.0"?>\n${kml(KML_LINE)}`],
    ["KML with spaces beside its commas", kml(lineString("130.43, 33.02 130.43 , 33.029"))],
    ["KML with a namespace prefix", kml(KML_LINE).replace(/<(\/?)/g, "<$1k:")],
    [
      "a KML track",
      kml("<gx:Track><gx:coord>130.43 33.02 5</gx:coord><gx:coord>130.43 33.029 6</gx:coord></gx:Track>"),
    ],
    ["KMZ", zipSync({ "doc.kml": strToU8(kml(KML_LINE)) })],
    [
      "GeoJSON",
      JSON.stringify({
        type: "Feature",
        properties: { 市区町村名: "潮凪市", コース名: "港" },
        geometry: { type: "LineString", coordinates: LINE },
      }),
    ],
  ])("are read from %s", (_format, contents) => {
    expect(linesIn(contents)).toEqual([{ name: "港", points }]);
  });
});

describe("a file's lines", () => {
  it.each([
    ["the segments of a GPX track", `<gpx><trk>${SEGMENT}${SEGMENT}</trk></gpx>`],
    ["the parts of a KML placemark", kml(`<MultiGeometry>${KML_LINE}${KML_LINE}</MultiGeometry>`)],
    ["the parts of a MultiLineString", JSON.stringify({ type: "MultiLineString", coordinates: [LINE, LINE] })],
  ])("stay apart when they are %s", (_form, contents) => {
    expect(linesIn(contents)).toMatchObject([{ points }, { points }]);
  });

  it("leave out a point at 0, 0", () => {
    expect(linesIn(geoJsonOf([LINE[0], [0, 0], LINE[1]]))).toMatchObject([{ points }]);
  });
});

describe("a route file is refused", () => {
  it.each([
    ["is a table", "名称,緯度,経度", { reason: "not_a_route_file" }],
    ["is other XML", "<html><p>Not found<br></html>", { reason: "not_a_route_file" }],
    ["is other JSON", '{"error": 404}', { reason: "not_a_route_file" }],
    ["is GPX cut short", `<gpx><trk>${SEGMENT}`, { reason: "damaged_file" }],
    ["is GeoJSON cut short", geoJsonOf(LINE).subarray(0, 60), { reason: "damaged_file" }],
    ["declares entities", '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx><name>&a;</name></gpx>', { reason: "damaged_file" }],
    ["has only points", kml("<Point><coordinates>130.43,33.02</coordinates></Point>"), { reason: "no_lines" }],
    ["has latitude first", geoJsonOf(LINE, [[33.02, 130.43]]), { reason: "bad_point", at: 2, value: "33.02, 130.43" }],
    ["has a point with no latitude", '<gpx><rte><rtept lat="" lon="130.43"/></rte></gpx>', { reason: "bad_point" }],
    [
      "is in the Tokyo datum",
      JSON.stringify({
        type: "LineString",
        coordinates: LINE,
        crs: { properties: { name: "urn:ogc:def:crs:EPSG::4301" } },
      }),
      { reason: "old_datum" },
    ],
    ["nests XML too deeply", `<kml>${"<Folder>".repeat(100_000)}`, { reason: "nested_too_deep" }],
    ["nests JSON too deeply", "[".repeat(100_000), { reason: "nested_too_deep" }],
    ["has too many lines", geoJsonOf(...Array(IMPORT_LIMITS.lines + 1).fill(LINE)), { reason: "too_many_lines" }],
    ["has too many points", kml(lineString("130,33 ".repeat(IMPORT_LIMITS.points + 1))), { reason: "too_many_points" }],
  ])("when it %s", async (_fault, contents, refusal) => {
    expect(await refusalFrom(() => linesIn(contents))).toMatchObject(refusal);
  });
});
