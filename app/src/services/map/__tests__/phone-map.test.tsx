import { city } from "@machiayumi/contract";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { phoneMap } from "../phone-map";
import { unpackMapFiles } from "../phone-map-files";

const mockCamera = { setStop: jest.fn(async () => undefined) };
const mockMap = { queryRenderedFeatures: jest.fn(), getZoom: async () => 13 };

jest.mock("../phone-map-files", () => ({ unpackMapFiles: jest.fn() }));
jest.mock("@maplibre/maplibre-react-native", () => {
  const React = jest.requireActual("react");
  const part = (testID, handle) =>
    function Part({ ref, ...props }) {
      React.useImperativeHandle(ref, () => handle?.());
      return React.createElement("View", { ...props, testID });
    };
  return {
    Map: part("map", () => mockMap),
    Camera: part("camera", () => mockCamera),
    Images: part("images"),
    GeoJSONSource: part("source"),
    Layer: part("layer"),
  };
});

const HERE = { lat: 33.02, lng: 130.42 };
const VIEW = { scheme: "light", language: "ja", camera: { centre: HERE, zoom: 15 }, lines: [] };

const propsOf = (testID) => screen.getByTestId(testID).props;
const send = (event, nativeEvent) => act(async () => propsOf("map")[event]({ nativeEvent }));

async function show(view = {}) {
  unpackMapFiles.mockResolvedValue({ tilesUrl: "file:///cache/map.pmtiles", glyphsUrl: "file:///cache/glyphs/" });
  await render(<phoneMap.View {...VIEW} {...view} />);
  await screen.findByTestId("map");
}

test("the style names no address but the two on the phone", async () => {
  await show();
  expect(JSON.stringify(propsOf("map").mapStyle).match(/\w+:\/\/[^"]+/g)).toEqual([
    "file:///cache/glyphs/{fontstack}/{range}.pbf",
    "pmtiles://file:///cache/map.pmtiles",
  ]);
});

test("it opens where it is told, longitude first", async () => {
  await show();
  expect(propsOf("camera").initialViewState).toEqual({ center: [130.42, 33.02], zoom: 15 });
});

test("a limit is given as west, south, east, north", async () => {
  await show({ limit: { north: 4, east: 3, south: 2, west: 1 } });
  expect(propsOf("camera").maxBounds).toEqual([1, 2, 3, 4]);
});

test("a move waits for the map to load", async () => {
  await show();
  await screen.rerender(<phoneMap.View {...VIEW} camera={{ centre: HERE, zoom: 17 }} />);
  expect(mockCamera.setStop).not.toHaveBeenCalled();

  await send("onDidFinishLoadingMap");

  expect(mockCamera.setStop.mock.calls).toMatchObject([[{ zoom: 17 }]]);
});

test("a new position moves nothing and keeps the style", async () => {
  await show();
  await send("onDidFinishLoadingMap");
  const { mapStyle } = propsOf("map");

  await screen.rerender(<phoneMap.View {...VIEW} me={{ ...city.centre, accuracyM: 5 }} />);

  expect(mockCamera.setStop).not.toHaveBeenCalled();
  expect(propsOf("map").mapStyle).toBe(mapStyle);
});

test("a long press reports its place", async () => {
  const onLongPress = jest.fn();
  await show({ onLongPress });
  await send("onLongPress", { lngLat: [130.42, 33.02], point: [50, 60] });
  expect(onLongPress).toHaveBeenCalledWith(HERE);
});

test("a pressed cluster is shown two levels closer", async () => {
  const cluster = { properties: { cluster_id: 1 }, geometry: { type: "Point", coordinates: [130.43, 33.03] } };
  mockMap.queryRenderedFeatures.mockResolvedValue([cluster]);
  await show();
  await send("onPress", { lngLat: [130.42, 33.02], point: [50, 60] });
  expect(mockCamera.setStop.mock.calls).toMatchObject([[{ center: [130.43, 33.03], zoom: 15 }]]);
});

test("the viewpoint is the middle of what is visible, whatever the padding", async () => {
  const onMoved = jest.fn();
  await show({ onMoved });
  await send("onRegionDidChange", { center: [130, 34], bounds: [130, 32, 132, 34], zoom: 12 });
  expect(onMoved).toHaveBeenCalledWith({ centre: { lat: 33, lng: 131 }, zoom: 12 });
});

test("a move that Android reports without bounds is passed over", async () => {
  const onMoved = jest.fn();
  await show({ onMoved });
  await send("onRegionDidChange", {});
  expect(onMoved).not.toHaveBeenCalled();
});

test("files that cannot be unpacked are reported", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
  unpackMapFiles.mockRejectedValue(new Error("The disk is full."));
  const onError = jest.fn();
  await render(<phoneMap.View {...VIEW} onError={onError} />);
  await waitFor(() => expect(onError).toHaveBeenCalled());
});
