import type { Language, LatLng } from "@machiayumi/contract";
import type { Bounds } from "@machiayumi/contract/map/bounds";
import type { ComponentType } from "react";
import type { PinName } from "@/constants/pins";

export interface MapMarker extends LatLng {
  id: string;
  pin: PinName;
  /** How many spots share this position. */
  count: number;
}

export interface MapLine {
  id: string;
  path: readonly LatLng[];
  /** A featured line is bold and has its ends marked. A measuring line is dashed and has every point marked. */
  look: "plain" | "featured" | "measuring";
}

export interface Viewpoint {
  centre: LatLng;
  zoom: number;
}

/** Room to leave clear at each edge of the map, in points. */
export type MapPadding = Record<"top" | "right" | "bottom" | "left", number>;

export type MapCamera = Viewpoint | { bounds: Bounds; padding: MapPadding };

export interface MapViewProps {
  scheme: "light" | "dark";
  language: Language;
  /** Where the map opens. It moves again each time that it is given a new object. */
  camera: MapCamera;
  /** Keeps the walker from panning or zooming away from the city. */
  staysInCity?: boolean;
  /** Markers that would overlap are drawn as one cluster, which zooms in when it is pressed. */
  markers?: readonly MapMarker[];
  /** Drawn larger, above the rest, and never in a cluster. */
  featuredMarker?: MapMarker | null;
  lines: readonly MapLine[];
  me?: (LatLng & { accuracyM: number }) | null;
  /** When given, it gets every press, and markers, clusters and lines get none. */
  onPressPlace?: (place: LatLng) => void;
  onPressMarker?: (id: string) => void;
  onPressLine?: (id: string) => void;
  onLongPress?: (place: LatLng) => void;
  onMoved?: (viewpoint: Viewpoint) => void;
  /** The map cannot be drawn. */
  onError: () => void;
}

export interface MapProvider {
  /** The bundled city map. It fills its parent and makes no network request. */
  View: ComponentType<MapViewProps>;
}
