import type { LatLng } from "@machiayumi/contract";
import type { Bounds } from "@machiayumi/contract/map/bounds";
import type { Feature, FeatureCollection, GeoJsonProperties } from "geojson";
import { MAX_ZOOM } from "@/constants/zoom";
import { metresPerPoint } from "@/utils/map-scale";
import type { MapLine, MapMarker, MapViewProps } from ".";

export const lngLatOf = ({ lat, lng }: LatLng): [number, number] => [lng, lat];

export function cornersOf({ west, south, east, north }: Bounds): [number, number, number, number] {
  return [west, south, east, north];
}

const collection = (features: Feature[]): FeatureCollection => ({ type: "FeatureCollection", features });

function point(place: LatLng, properties: GeoJsonProperties): Feature {
  return { type: "Feature", properties, geometry: { type: "Point", coordinates: lngLatOf(place) } };
}

export function markerData(markers: readonly MapMarker[] = []): FeatureCollection {
  return collection(markers.map(({ id, pin, count, lat, lng }) => point({ lat, lng }, { markerId: id, pin, count })));
}

function strokesOf({ id, stretches, look }: MapLine): Feature[] {
  return (
    stretches
      // MapLibre Native refuses a whole source for one line with fewer than two points.
      .filter((stretch) => stretch.length >= 2)
      .map((stretch) => ({
        type: "Feature",
        properties: { lineId: id, look },
        geometry: { type: "LineString", coordinates: stretch.map(lngLatOf) },
      }))
  );
}

function dotsOf({ stretches, look }: MapLine): Feature[] {
  if (look === "plain") return [];
  const path = stretches.flat();
  const starts = look === "measuring" ? path.slice(0, -1) : path.slice(0, 1);
  return [
    ...starts.map((place) => point(place, { look: "start" })),
    ...path.slice(-1).map((place) => point(place, { look: "end" })),
  ];
}

export function lineData(lines: readonly MapLine[]): FeatureCollection {
  return collection([...lines.flatMap(strokesOf), ...lines.flatMap(dotsOf)]);
}

export function meData(me: MapViewProps["me"]): FeatureCollection {
  if (!me) return collection([]);
  const accuracyM = Number.isFinite(me.accuracyM) ? me.accuracyM : 0;
  return collection([point(me, { radiusAtMaxZoom: accuracyM / metresPerPoint(me.lat, MAX_ZOOM) })]);
}
