import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from "@maplibre/maplibre-gl-style-spec";
import { layers } from "@protomaps/basemaps";
import type { MapColors } from "./colors.ts";
import { flavorOf } from "./flavor.ts";

/** A width in points, given for a view of the whole city, of a district and of one street. */
function lineWidth(city: number, district: number, street: number): ExpressionSpecification {
  return ["interpolate", ["exponential", 1.6], ["zoom"], 11, city, 15, district, 19, street];
}

// Wider than Protomaps draws them: walkers find their way by the shape of the streets.
const ROAD_WIDTHS = [
  { layerIds: /^roads_.*(highway|major)/, width: lineWidth(1.2, 7.5, 72) },
  { layerIds: /^roads_.*minor(_casing)?$/, width: lineWidth(0, 2.8, 34) },
  { layerIds: /^roads_.*other/, width: lineWidth(0, 1.8, 16) },
];

function widened(layer: LineLayerSpecification): LineLayerSpecification {
  const road = ROAD_WIDTHS.find(({ layerIds }) => layerIds.test(layer.id));
  if (!road) return layer;
  const property = layer.id.includes("casing") ? "line-gap-width" : "line-width";
  return { ...layer, paint: { ...layer.paint, [property]: road.width } };
}

function fieldLayer(source: string, colors: MapColors): LayerSpecification {
  return {
    id: "landuse_field",
    type: "fill",
    source,
    "source-layer": "landuse",
    filter: ["match", ["get", "kind"], ["farmland", "orchard", "meadow", "recreation_ground"], true, false],
    paint: { "fill-color": colors.field },
  };
}

/** Running lines are striped, as on Japanese maps. Sidings, tunnels and disused lines are a hairline. */
function railwayLayers(source: string, colors: MapColors): LayerSpecification[] {
  const line = { type: "line", source, "source-layer": "roads" } as const;
  const isRunningLine: ExpressionSpecification = [
    "all",
    ["==", ["get", "kind_detail"], "rail"],
    ["!", ["has", "service"]],
    ["!", ["has", "is_tunnel"]],
  ];
  return [
    {
      ...line,
      id: "rail_track",
      filter: ["==", ["get", "kind"], "rail"],
      paint: { "line-color": colors.railway, "line-width": lineWidth(0.4, 0.9, 3) },
    },
    {
      ...line,
      id: "rail_line",
      filter: isRunningLine,
      paint: { "line-color": colors.railway, "line-width": lineWidth(1.5, 3.2, 8) },
    },
    {
      ...line,
      id: "rail_stripes",
      minzoom: 12,
      filter: isRunningLine,
      paint: { "line-color": colors.halo, "line-width": lineWidth(0.7, 1.9, 5.5), "line-dasharray": [4, 4] },
    },
  ];
}

/** Everything but the labels. */
export function groundLayers(source: string, colors: MapColors): LayerSpecification[] {
  return layers(source, flavorOf(colors)).flatMap((layer) => {
    if (layer.id === "earth") return [layer, fieldLayer(source, colors)];
    if (layer.type === "fill" && layer.id === "buildings") {
      // The outline keeps close-packed houses from running together.
      return { ...layer, paint: { "fill-color": colors.building, "fill-outline-color": colors.ground } };
    }
    if (layer.id === "roads_rail") return railwayLayers(source, colors);
    return layer.type === "line" ? widened(layer) : layer;
  });
}
