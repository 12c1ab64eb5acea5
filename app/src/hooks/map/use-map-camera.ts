import { city, offsetPosition, type LatLng, type Route } from "@machiayumi/contract";
import { useRef, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { OPENING_ZOOM, STREET_ZOOM } from "@/constants/zoom";
import { cameraAround } from "@/domain/map/camera";
import { pathOf } from "@/domain/map/places";
import type { MapCamera, Viewpoint } from "@/services/map";
import { metresPerPoint } from "@/utils/map-scale";

const OPENING: Viewpoint = { centre: city.centre, zoom: OPENING_ZOOM };
/** Clear of the chips above, the buttons at the side and the card below. */
const ROUTE_PADDING = { top: 84, right: 76, bottom: 140, left: 28 };
/** How far above the middle a pin clears the Spot Sheet, as a share of the map's height. */
const ABOVE_SHEET = 0.32;

export function useMapCamera() {
  const [camera, setCamera] = useState<MapCamera>(OPENING);
  const viewpoint = useRef(OPENING);
  const height = useRef(0);

  function liftAboveSheet(place: LatLng) {
    const { zoom } = viewpoint.current;
    const liftM = height.current * ABOVE_SHEET * metresPerPoint(place.lat, zoom);
    setCamera({ centre: offsetPosition(place, { northM: -liftM }), zoom });
  }

  return {
    camera,
    onMoved: (moved: Viewpoint) => {
      viewpoint.current = moved;
    },
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => {
      height.current = nativeEvent.layout.height;
    },
    liftAboveSheet,
    zoomBy: (levels: number) => setCamera({ ...viewpoint.current, zoom: viewpoint.current.zoom + levels }),
    lookAt: ({ lat, lng }: LatLng) => setCamera({ centre: { lat, lng }, zoom: STREET_ZOOM }),
    lookOver: (route: Route) => setCamera(cameraAround(pathOf(route), ROUTE_PADDING)),
  };
}
