import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import { city } from "../city.ts";
import type { Language } from "../text.ts";
import { MAP_COLORS } from "./colors.ts";
import { groundLayers } from "./ground-layers.ts";
import { labelLayers } from "./label-layers.ts";

const SOURCE = "base";

interface BaseStyleOptions {
  /** Where the PMTiles archive is, without the `pmtiles://` prefix. */
  tilesUrl: string;
  /** The folder that holds `<font>/<range>.pbf`. A browser needs none, since it draws labels with its own fonts. */
  glyphsUrl?: string;
  scheme: "light" | "dark";
  language: Language;
}

/** The map under the pins and lines. Phones draw it too, so it uses only what MapLibre Native supports. */
export function baseStyle({ tilesUrl, glyphsUrl, scheme, language }: BaseStyleOptions): StyleSpecification {
  const colors = MAP_COLORS[scheme];
  return {
    version: 8,
    ...(glyphsUrl && { glyphs: `${glyphsUrl.replace(/\/$/, "")}/{fontstack}/{range}.pbf` }),
    sources: { [SOURCE]: { type: "vector", url: `pmtiles://${tilesUrl}`, attribution: city.mapAttribution } },
    layers: [...groundLayers(SOURCE, colors), ...labelLayers(SOURCE, colors, language)],
  };
}
