import type { LatLng } from "@machiayumi/contract";
import { Marker, type MapRef } from "@vis.gl/react-maplibre";
import { useMemo, useState, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import { MapDots } from "@/components/map/map-dots";
import { MapLine } from "@/components/map/map-line";
import { useOverlayColors } from "@/components/map/overlay-colors";
import { cn } from "@/lib/cn";
import { nearestPointIndex, placesOf } from "@/lib/polyline";
import type { RouteDrawing } from "../../hooks/use-route-drawing";
import { PickingMap } from "./picking-map";

const DOTS = "route-points";
// From afar, the points of a recorded track would hide its line.
const CROWDED_POINTS = 100;
const CLOSE_ZOOM = 15;

export function RouteMap({ mapRef, drawing }: { mapRef: RefObject<MapRef | null>; drawing: RouteDrawing }) {
  const { t } = useTranslation();
  const colors = useOverlayColors();
  const { polyline, selected } = drawing;
  const points = useMemo(() => placesOf(polyline), [polyline]);
  const [hovered, setHovered] = useState(-1);
  const [start] = points;

  function isOnPoint(place: LatLng): boolean {
    const map = mapRef.current;
    return !!map?.getLayer(DOTS) && map.queryRenderedFeatures(map.project(place), { layers: [DOTS] }).length > 0;
  }

  function pick(place: LatLng) {
    if (isOnPoint(place)) drawing.select(nearestPointIndex(points, place));
    else drawing.append(place);
  }

  // Only these two points are elements that can be dragged. The canvas draws the rest, however many there are.
  const handles = [...new Set([selected, hovered])].map((index) => {
    const point = points[index];
    return point && <PointHandle key={index} drawing={drawing} index={index} point={point} />;
  });

  return (
    <PickingMap
      ref={mapRef}
      label={t("content.fields.polyline")}
      className="h-128"
      frame={points}
      onPick={pick}
      onMouseMove={({ lngLat }) => setHovered(isOnPoint(lngLat) ? nearestPointIndex(points, lngLat) : -1)}
    >
      <MapLine id="route" polyline={polyline} />
      <MapDots
        id={DOTS}
        places={points}
        color={colors.line}
        radius={4}
        minZoom={points.length > CROWDED_POINTS ? CLOSE_ZOOM : 0}
      />
      {start && (
        <Marker latitude={start.lat} longitude={start.lng} anchor="bottom" className="pointer-events-none">
          <span className="mb-3.5 block rounded bg-primary px-2 py-0.5 font-sans text-sm font-bold text-panel">
            {t("content.route.start")}
          </span>
        </Marker>
      )}
      {handles}
    </PickingMap>
  );
}

function PointHandle({ drawing, index, point }: { drawing: RouteDrawing; index: number; point: LatLng }) {
  return (
    <Marker
      draggable
      latitude={point.lat}
      longitude={point.lng}
      onDragStart={() => drawing.startDrag(index)}
      onDrag={({ lngLat }) => drawing.drag(index, lngLat)}
      onClick={({ originalEvent }) => {
        originalEvent.stopPropagation();
        drawing.select(index);
      }}
    >
      <span
        className={cn(
          "block size-5 cursor-move rounded-full border-3 border-white shadow",
          index === drawing.selected ? "bg-accent" : "bg-primary",
        )}
      />
    </Marker>
  );
}
