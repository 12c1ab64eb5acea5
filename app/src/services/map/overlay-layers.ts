import { MAP_FONT } from "@machiayumi/contract/map/font";
import type {
  CircleLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from "@maplibre/maplibre-react-native";
import { DARK_COLORS, LIGHT_COLORS, type Colors } from "@/constants/colors";
import { PIN_SIZE } from "@/constants/pins";
import { MAX_ZOOM } from "@/constants/zoom";

export type OverlayLayer = CircleLayerSpecification | LineLayerSpecification | SymbolLayerSpecification;
type Filter = NonNullable<OverlayLayer["filter"]>;

/** A paler indigo that stands out on both the light and the dark ground. */
const PLAIN_LINE_COLOR = "#5F7DB3";
const ROUNDED = { "line-cap": "round", "line-join": "round" } as const;
const IS_CLUSTER: Filter = ["has", "cluster_id"];
const IS_PIN: Filter = ["has", "pin"];
const IS_STACK: Filter = ["all", ["has", "pin"], [">", ["get", "count"], 1]];
const STACK_BADGE_OFFSET: [number, number] = [15, -15];

const looks = (look: string): Filter => ["==", ["get", "look"], look];

const disc = (radius: number, color: string, edge: string, edgeWidth: number) => ({
  "circle-radius": radius,
  "circle-color": color,
  "circle-stroke-color": edge,
  "circle-stroke-width": edgeWidth,
});

const countText = (size: number): SymbolLayerSpecification["layout"] => ({
  "text-field": ["to-string", ["get", "count"]],
  "text-font": [MAP_FONT],
  "text-size": size,
  "text-allow-overlap": true,
});

// The font has one weight, so a halo in the text's own colour makes it bold.
const boldIn = (color: string) => ({ "text-color": color, "text-halo-color": color, "text-halo-width": 0.35 });

const pinImage = (size: number): SymbolLayerSpecification["layout"] => ({
  "icon-image": ["get", "pin"],
  "icon-size": size,
  "icon-allow-overlap": true,
});

function lineLayers({ primary, accent, panel }: Colors): OverlayLayer[] {
  const line = (id: string, look: string, paint: LineLayerSpecification["paint"]): OverlayLayer => {
    return { id, type: "line", source: "lines", filter: looks(look), layout: ROUNDED, paint };
  };
  const dot = (look: string, paint: CircleLayerSpecification["paint"]): OverlayLayer => {
    return { id: `line-${look}`, type: "circle", source: "lines", filter: looks(look), paint };
  };
  return [
    line("plain-line", "plain", { "line-color": PLAIN_LINE_COLOR, "line-width": 4 }),
    line("featured-line-edge", "featured", { "line-color": panel, "line-width": 10 }),
    line("featured-line", "featured", { "line-color": primary, "line-width": 6 }),
    line("measuring-line-edge", "measuring", { "line-color": panel, "line-width": 8 }),
    line("measuring-line", "measuring", { "line-color": accent, "line-width": 4, "line-dasharray": [1.5, 1.75] }),
    dot("end", disc(9, accent, panel, 3)),
    dot("start", disc(6, panel, accent, 3.5)),
  ];
}

function stackBadge(source: string, panel: string, text: string): OverlayLayer[] {
  return [
    {
      id: `${source}-badge`,
      type: "circle",
      source,
      filter: IS_STACK,
      paint: { ...disc(10, text, panel, 1.5), "circle-translate": STACK_BADGE_OFFSET },
    },
    {
      id: `${source}-badge-count`,
      type: "symbol",
      source,
      filter: IS_STACK,
      layout: countText(12),
      paint: { ...boldIn(panel), "text-translate": STACK_BADGE_OFFSET },
    },
  ];
}

function markerLayers({ primary, onPrimary, panel, text }: Colors): OverlayLayer[] {
  const source = "markers";
  return [
    { id: "cluster", type: "circle", source, filter: IS_CLUSTER, paint: disc(19, primary, panel, 2.5) },
    {
      id: "cluster-count",
      type: "symbol",
      source,
      filter: IS_CLUSTER,
      layout: countText(16),
      paint: boldIn(onPrimary),
    },
    { id: "pin", type: "symbol", source, filter: IS_PIN, layout: pinImage(1) },
    ...stackBadge(source, panel, text),
  ];
}

function featuredLayers({ panel, text }: Colors): OverlayLayer[] {
  return [
    { id: "featured-ring", type: "circle", source: "featured", paint: disc(PIN_SIZE * 0.6, panel, text, 3) },
    { id: "featured-pin", type: "symbol", source: "featured", layout: pinImage(1.25) },
    ...stackBadge("featured", panel, text),
  ];
}

function meLayers(): OverlayLayer[] {
  // The blue that phones' own maps use for "you are here".
  const blue = "#1A73E8";
  return [
    {
      id: "me-accuracy",
      type: "circle",
      source: "me",
      paint: {
        "circle-color": blue,
        "circle-opacity": 0.15,
        "circle-radius": ["interpolate", ["exponential", 2], ["zoom"], 0, 0, MAX_ZOOM, ["get", "radiusAtMaxZoom"]],
      },
    },
    { id: "me", type: "circle", source: "me", paint: disc(8, blue, "#FFFFFF", 3) },
  ];
}

const layersIn = (colors: Colors) => ({
  lines: lineLayers(colors),
  markers: markerLayers(colors),
  featured: featuredLayers(colors),
  me: meLayers(),
});

/** What is drawn over the base map, by source, bottom first. */
export const OVERLAY_LAYERS = { light: layersIn(LIGHT_COLORS), dark: layersIn(DARK_COLORS) };
