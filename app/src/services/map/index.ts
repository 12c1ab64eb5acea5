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

/** The unbroken parts of a path. Nothing is drawn between one and the next. */
export type Stretches = readonly (readonly LatLng[])[];

export interface MapLine {
  id: string;
  stretches: Stretches;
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
  /** The scheme and the language stay the same for as long as the view is mounted. */
  scheme: "light" | "dark";
  language: Language;
  /** Where the map opens. It moves again each time that it is given a new object. */
  camera: MapCamera;
  /** Keeps the middle of the map in this box, and the zoom at the scale of a city. */
  limit?: Bounds;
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
