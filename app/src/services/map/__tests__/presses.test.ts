import { city } from "@machiayumi/contract";
import { eastOfCentre } from "@/test/map";
import { lngLatOf } from "../overlay-data";
import { handlePress } from "../presses";

const point = (eastM, properties) => ({
  properties,
  geometry: { type: "Point", coordinates: lngLatOf(eastOfCentre(eastM)) },
});
const line = { properties: { lineId: "r1" }, geometry: { type: "LineString" } };

async function pressOn(features, extraHandlers = []) {
  const calls = [];
  const recorder = (name) => [name, (target) => calls.push([name, target])];
  const { zoomIn, ...view } = Object.fromEntries(
    ["zoomIn", "onPressMarker", "onPressLine", ...extraHandlers].map(recorder),
  );
  await handlePress(view, { featuresIn: () => features, zoomIn }, city.centre, [100, 100]);
  return calls;
}

test("the nearest marker within reach gets the press", async () => {
  const features = [line, point(30, { markerId: "far" }), point(5, { markerId: "near" })];
  expect(await pressOn(features)).toEqual([["onPressMarker", "near"]]);
});

test("a cluster zooms in on itself", async () => {
  expect(await pressOn([point(5, { cluster_id: 7 })])).toMatchObject([["zoomIn", eastOfCentre(5)]]);
});

test("a line gets the press when no marker is near", async () => {
  expect(await pressOn([line])).toEqual([["onPressLine", "r1"]]);
});

test("bare ground does nothing", async () => {
  expect(await pressOn([])).toEqual([]);
});

test("while places are being picked, a marker is a place like any other", async () => {
  expect(await pressOn([point(5, { markerId: "near" })], ["onPressPlace"])).toEqual([["onPressPlace", city.centre]]);
});
