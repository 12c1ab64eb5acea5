import { createExpression, validateStyleMin } from "@maplibre/maplibre-gl-style-spec";
import { describe, expect, it } from "vitest";
import { baseStyle } from "../base-style.ts";
import { MAP_FONT } from "../font.ts";

const styleWith = (options) =>
  baseStyle({
    tilesUrl: "file:///map.pmtiles",
    glyphsUrl: "file:///glyphs",
    scheme: "light",
    language: "ja",
    ...options,
  });

function labelOf(properties, language, layerId = "labels_outdoors") {
  const layer = styleWith({ language }).layers.find(({ id }) => id === layerId);
  return createExpression(layer.layout["text-field"], "text-field").value.evaluate({ zoom: 15 }, { properties });
}

describe.each([
  { scheme: "light", language: "ja" },
  { scheme: "light", language: "en" },
  { scheme: "dark", language: "ja" },
  { scheme: "dark", language: "en" },
])("the $scheme style in $language", (variant) => {
  const style = styleWith(variant);

  it("passes the style validator", () => {
    expect(validateStyleMin(style)).toEqual([]);
  });

  it("passes the style validator without glyph files", () => {
    expect(validateStyleMin(styleWith({ ...variant, glyphsUrl: undefined }))).toEqual([]);
  });

  it("names no network address", () => {
    expect(JSON.stringify(style)).not.toMatch(/https?:/);
  });

  it("needs no sprite", () => {
    expect(JSON.stringify(style)).not.toMatch(/sprite|icon-image|-pattern/);
  });

  it("sets every label in the bundled font", () => {
    const labels = style.layers.filter(({ type }) => type === "symbol");
    expect(new Set(labels.flatMap(({ layout }) => layout["text-font"]))).toEqual(new Set([MAP_FONT]));
  });
});

describe("addresses", () => {
  it("reads the archive through the pmtiles protocol", () => {
    expect(styleWith({}).sources.base.url).toBe("pmtiles://file:///map.pmtiles");
  });

  it.each(["file:///glyphs", "file:///glyphs/"])("finds the glyph files under %s", (glyphsUrl) => {
    expect(styleWith({ glyphsUrl }).glyphs).toBe("file:///glyphs/{fontstack}/{range}.pbf");
  });
});

describe("labels", () => {
  const park = { name: "城址公園", "name:en": "Castle Park" };

  it("shows only the Japanese name in Japanese", () => {
    expect(labelOf(park, "ja")).toBe("城址公園");
  });

  it("shows only the English name in English", () => {
    expect(labelOf(park, "en")).toBe("Castle Park");
  });

  it("falls back to Japanese where there is no English name", () => {
    expect(labelOf({ name: "城址公園" }, "en")).toBe("城址公園");
  });

  it("joins a name that the tiles split by script", () => {
    expect(labelOf({ name: "JR", name2: "みなと", name3: "公園" }, "ja")).toBe("JRみなと公園");
  });

  it("leaves out a translation that a mapper put in the local name", () => {
    expect(labelOf({ name: "城址公園", name2: "Castle Park", "name:ja": "城址公園" }, "ja")).toBe("城址公園");
  });

  it.each([
    [{ name: "潮凪" }, "ja", "潮凪駅"],
    [{ name: "潮凪駅" }, "ja", "潮凪駅"],
    [{ name: "潮凪", "name:en": "Shionagi" }, "en", "Shionagi Station"],
    [{ name: "潮凪" }, "en", "潮凪駅"],
  ])("calls the station %j in %s %s", (station, language, label) => {
    expect(labelOf(station, language, "labels_stations")).toBe(label);
  });
});
