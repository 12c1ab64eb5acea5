import type { ExpressionSpecification, SymbolLayerSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { Language } from "../text.ts";
import type { MapColors } from "./colors.ts";
import { MAP_FONT } from "./font.ts";
import { featureName, stationName } from "./label-text.ts";

interface Label {
  id: string;
  sourceLayer: string;
  kinds: string[];
  zooms: { minzoom?: number; maxzoom?: number };
  size: number;
  color: keyof MapColors;
  text?: typeof featureName;
  followsLine?: boolean;
}

// Where two labels collide, the later one in this list is kept.
const LABELS: Label[] = [
  {
    id: "landmarks",
    sourceLayer: "pois",
    kinds: ["school", "university", "hospital", "post_office", "townhall", "place_of_worship", "ferry_terminal"],
    zooms: { minzoom: 15 },
    size: 13,
    color: "quietText",
  },
  {
    id: "streets",
    sourceLayer: "roads",
    kinds: ["minor_road", "other", "path"],
    zooms: { minzoom: 14.5 },
    size: 13,
    color: "quietText",
    followsLine: true,
  },
  {
    id: "neighbourhoods",
    sourceLayer: "places",
    kinds: ["neighbourhood"],
    zooms: { minzoom: 14.5 },
    size: 14,
    color: "quietText",
  },
  {
    id: "main_roads",
    sourceLayer: "roads",
    kinds: ["highway", "major_road"],
    zooms: { minzoom: 13 },
    size: 14,
    color: "text",
    followsLine: true,
  },
  {
    id: "rivers",
    sourceLayer: "water",
    kinds: ["river", "canal", "stream"],
    zooms: { minzoom: 12 },
    size: 14,
    color: "waterText",
    followsLine: true,
  },
  {
    id: "waters",
    sourceLayer: "water",
    kinds: ["ocean", "sea", "bay", "strait", "lake", "water"],
    zooms: {},
    size: 14,
    color: "waterText",
  },
  { id: "islands", sourceLayer: "earth", kinds: ["island"], zooms: {}, size: 14, color: "quietText" },
  {
    id: "outdoors",
    sourceLayer: "pois",
    kinds: ["park", "garden", "zoo", "forest", "beach", "peak"],
    zooms: { minzoom: 12 },
    size: 14,
    color: "parkText",
  },
  {
    id: "districts",
    sourceLayer: "places",
    kinds: ["macrohood"],
    zooms: { minzoom: 11.5, maxzoom: 14.5 },
    size: 15,
    color: "quietText",
  },
  {
    id: "stations",
    sourceLayer: "pois",
    kinds: ["station"],
    zooms: { minzoom: 12 },
    size: 15,
    color: "text",
    text: stationName,
  },
  { id: "cities", sourceLayer: "places", kinds: ["locality"], zooms: { maxzoom: 12 }, size: 18, color: "text" },
];

function placement({ sourceLayer, followsLine }: Label): SymbolLayerSpecification["layout"] {
  if (followsLine) return { "symbol-placement": "line", "symbol-spacing": 320 };
  // A park or a station often carries a pin, so its name hangs below the point.
  if (sourceLayer === "pois") return { "text-anchor": "top", "text-offset": [0, 1.4], "text-padding": 8 };
  return { "text-padding": 16 };
}

function filter({ kinds, followsLine }: Label): ExpressionSpecification {
  const isOfKind: ExpressionSpecification = ["match", ["get", "kind"], kinds, true, false];
  if (followsLine) return isOfKind;
  return ["all", isOfKind, ["==", ["geometry-type"], "Point"], [">=", ["zoom"], ["number", ["get", "min_zoom"], 0]]];
}

/** In place of Protomaps' labels, which are small and need sprites and three fonts. */
export function labelLayers(source: string, colors: MapColors, language: Language): SymbolLayerSpecification[] {
  return LABELS.map((label) => {
    const { id, sourceLayer, zooms, size, color, text = featureName } = label;
    return {
      id: `labels_${id}`,
      type: "symbol",
      source,
      "source-layer": sourceLayer,
      ...zooms,
      filter: filter(label),
      layout: {
        "text-field": text(language),
        "text-font": [MAP_FONT],
        "text-size": ["interpolate", ["linear"], ["zoom"], 14, size, 17, size + 3],
        "text-max-width": 9,
        ...placement(label),
      },
      paint: { "text-color": colors[color], "text-halo-color": colors.halo, "text-halo-width": 1.5 },
    };
  });
}
