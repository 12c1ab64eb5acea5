import { nearestFirst, type LatLng } from "@machiayumi/contract";
import type { Feature } from "geojson";
import type { MapViewProps } from ".";

/** How far a finger may miss, in points. */
const REACH = 14;
const PRESSABLE_LAYERS = ["featured-pin", "pin", "cluster", "featured-line", "plain-line"];
/** Two levels part most clusters, and keep the surroundings recognisable. */
const CLUSTER_ZOOM_STEP = 2;

type ScreenPoint = [x: number, y: number];

interface Engine {
  featuresIn: (box: [ScreenPoint, ScreenPoint], options: { layers: string[] }) => Promise<Feature[]> | Feature[];
  zoomIn: (centre: LatLng, levels: number) => unknown;
}

function pointsAmong(features: Feature[]) {
  return features.flatMap(({ geometry, properties }) => {
    if (geometry.type !== "Point") return [];
    const [lng = 0, lat = 0] = geometry.coordinates;
    const markerId: unknown = properties?.markerId;
    return { lat, lng, markerId };
  });
}

/** Gives a press to the nearest marker or cluster within reach, or else to a line. */
export async function handlePress(view: MapViewProps, engine: Engine, place: LatLng, [x, y]: ScreenPoint) {
  if (view.onPressPlace) {
    view.onPressPlace(place);
    return;
  }
  const features = await engine.featuresIn(
    [
      [x - REACH, y - REACH],
      [x + REACH, y + REACH],
    ],
    { layers: PRESSABLE_LAYERS },
  );
  const nearest = nearestFirst(pointsAmong(features), place)[0]?.place;
  const lineId: unknown = features[0]?.properties?.lineId;

  if (typeof nearest?.markerId === "string") view.onPressMarker?.(nearest.markerId);
  else if (nearest) await engine.zoomIn(nearest, CLUSTER_ZOOM_STEP);
  else if (typeof lineId === "string") view.onPressLine?.(lineId);
}
