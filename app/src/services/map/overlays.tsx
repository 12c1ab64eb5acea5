import type { FeatureCollection } from "geojson";
import type { ComponentType } from "react";
import { PIN_SIZE } from "@/constants/pins";
import type { MapViewProps } from ".";
import { lineData, markerData, meData } from "./overlay-data";
import { OVERLAY_LAYERS, type OverlayLayer } from "./overlay-layers";

const CLUSTERING = {
  cluster: true,
  clusterRadius: PIN_SIZE,
  clusterMaxZoom: 17,
  // iOS cannot read the short form, ["+", ["get", "count"]].
  clusterProperties: {
    count: [
      ["+", ["accumulated"], ["get", "count"]],
      ["get", "count"],
    ],
  },
};

/** Lines go under the base map's labels, so that street names stay readable. */
export const layerAbove = ({ type }: OverlayLayer) => (type === "line" ? "labels_landmarks" : undefined);

export interface OverlayProps {
  id: string;
  data: FeatureCollection;
  layers: OverlayLayer[];
  clustering?: typeof CLUSTERING;
}

interface Props extends Pick<MapViewProps, "scheme" | "markers" | "featuredMarker" | "lines" | "me"> {
  /** One source with its layers, in the terms of the engine that draws the map. */
  Overlay: ComponentType<OverlayProps>;
}

/** All that we draw over the base map. Each kind has its own source, so a new position redraws no marker. */
export function Overlays({ Overlay, scheme, markers, featuredMarker, lines, me }: Props) {
  const layers = OVERLAY_LAYERS[scheme];
  return (
    <>
      <Overlay id="lines" data={lineData(lines)} layers={layers.lines} />
      <Overlay id="markers" data={markerData(markers)} layers={layers.markers} clustering={CLUSTERING} />
      <Overlay id="featured" data={markerData(featuredMarker ? [featuredMarker] : [])} layers={layers.featured} />
      <Overlay id="me" data={meData(me)} layers={layers.me} />
    </>
  );
}
