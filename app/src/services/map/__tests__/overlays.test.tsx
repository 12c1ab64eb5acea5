import { city } from "@machiayumi/contract";
import { baseStyle } from "@machiayumi/contract/map/base-style";
import { validateStyleMin } from "@maplibre/maplibre-gl-style-spec";
import { render } from "@testing-library/react-native";
import { eastOfCentre } from "@/test/map";
import { lineData, meData } from "../overlay-data";
import { layerAbove, Overlays } from "../overlays";

const base = (scheme) => baseStyle({ tilesUrl: "file:///map", glyphsUrl: "file:///glyphs", scheme, language: "ja" });
const shapesOf = (line) => lineData([{ id: "line", ...line }]).features.map(({ properties }) => properties.look);

test.each(["light", "dark"])("the %s map with all its overlays is a valid style", async (scheme) => {
  const style = base(scheme);
  const Overlay = jest.fn(() => null);
  await render(<Overlays Overlay={Overlay} scheme={scheme} lines={[]} />);
  for (const [{ id, data, layers, clustering }] of Overlay.mock.calls) {
    style.sources[id] = { type: "geojson", data, ...clustering };
    style.layers.push(...layers);
  }

  expect(Object.keys(style.sources)).toHaveLength(5);
  expect(validateStyleMin(style)).toEqual([]);
});

test("lines go just under the base map's first label", () => {
  expect(layerAbove({ type: "line" })).toBe(base("light").layers.find(({ type }) => type === "symbol").id);
});

test("a new position redraws only its own source", async () => {
  const Overlay = jest.fn(() => null);
  const view = { Overlay, scheme: "light", lines: [], markers: [] };
  const { rerender } = await render(<Overlays {...view} />);
  Overlay.mockClear();

  await rerender(<Overlays {...view} me={{ ...city.centre, accuracyM: 5 }} />);

  expect(Overlay.mock.calls.map(([{ id }]) => id)).toEqual(["me"]);
});

test("a stretch of one point makes no line", () => {
  expect(shapesOf({ look: "featured", stretches: [[city.centre]] })).toEqual(["start", "end"]);
});

test("a measuring line marks every point", () => {
  const stretches = [[0, 10, 20].map(eastOfCentre)];
  expect(shapesOf({ look: "measuring", stretches })).toEqual(["measuring", "start", "start", "end"]);
});

test("a position of unknown accuracy has no circle around it", () => {
  expect(meData({ ...city.centre, accuracyM: Infinity }).features[0].properties.radiusAtMaxZoom).toBe(0);
});
