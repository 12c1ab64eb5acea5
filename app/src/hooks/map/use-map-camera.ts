import { city, type LatLng, type Route } from "@machiayumi/contract";
import { useRef, useState } from "react";
import { OPENING_ZOOM, STREET_ZOOM } from "@/constants/zoom";
import { cameraAround } from "@/domain/map/camera";
import { pathOf } from "@/domain/map/places";
import type { MapCamera, Viewpoint } from "@/services/map";

const OPENING: Viewpoint = { centre: city.centre, zoom: OPENING_ZOOM };
/** Clear of the chips above, the buttons at the side and the card below. */
const ROUTE_PADDING = { top: 84, right: 76, bottom: 140, left: 28 };

export function useMapCamera() {
  const [camera, setCamera] = useState<MapCamera>(OPENING);
  const viewpoint = useRef(OPENING);

  return {
    camera,
    onMoved: (moved: Viewpoint) => {
      viewpoint.current = moved;
    },
    zoomBy: (levels: number) => setCamera({ ...viewpoint.current, zoom: viewpoint.current.zoom + levels }),
    lookAt: ({ lat, lng }: LatLng) => setCamera({ centre: { lat, lng }, zoom: STREET_ZOOM }),
    lookOver: (route: Route) => setCamera(cameraAround(pathOf(route), ROUTE_PADDING)),
  };
}
