import "maplibre-gl/dist/maplibre-gl.css";
import type { LatLng } from "@machiayumi/contract";
import { baseStyle } from "@machiayumi/contract/map/base-style";
import type { Bounds } from "@machiayumi/contract/map/bounds";
import { Layer, Map, Source } from "@vis.gl/react-maplibre";
import { LngLat, type MapLibreMap, type TransformConstrainFunction } from "maplibre-gl";
import { useEffect, useEffectEvent, useState } from "react";
import { CITY_ZOOM, MAX_ZOOM } from "@/constants/zoom";
import type { MapCamera, MapViewProps } from "@/services/map";
import { cornersOf } from "@/services/map/overlay-data";
import { layerAbove, Overlays, type OverlayProps } from "@/services/map/overlays";
import { handlePress } from "@/services/map/presses";
import { logFailure } from "@/utils/errors";
import { addPinImages, engine, TILES_NAME } from "./engine";
import { followPresses } from "./gestures";

const placeOf = ({ lat, lng }: LngLat): LatLng => ({ lat, lng });
const clamp = (value: number, least: number, most: number) => Math.min(most, Math.max(least, value));

/** As on a phone. This library's `maxBounds` would keep the map's edges inside the box, not its middle. */
function keepMiddleIn({ west, south, east, north }: Bounds): TransformConstrainFunction {
  return ({ lat, lng }, zoom) => ({
    center: new LngLat(clamp(lng, west, east), clamp(lat, south, north)),
    zoom: clamp(zoom, CITY_ZOOM, MAX_ZOOM),
  });
}

function openingOf(camera: MapCamera) {
  return "bounds" in camera
    ? { bounds: cornersOf(camera.bounds), fitBoundsOptions: { padding: camera.padding } }
    : { latitude: camera.centre.lat, longitude: camera.centre.lng, zoom: camera.zoom };
}

function move(map: MapLibreMap, camera: MapCamera): void {
  // Back from behind another screen, the map has not yet noticed its size.
  map.resize();
  if ("bounds" in camera) map.fitBounds(cornersOf(camera.bounds), { padding: camera.padding, linear: true });
  else map.easeTo({ center: camera.centre, zoom: camera.zoom });
}

function Overlay({ id, data, layers, clustering }: OverlayProps) {
  return (
    <Source id={id} type="geojson" data={data} {...clustering}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} beforeId={layerAbove(layer)} />
      ))}
    </Source>
  );
}

function usePresses(map: MapLibreMap | undefined, view: MapViewProps): void {
  const latestView = useEffectEvent(() => view);
  useEffect(() => {
    if (!map) return;
    const pressable = {
      featuresIn: map.queryRenderedFeatures.bind(map),
      zoomIn: (centre: LatLng, levels: number) => move(map, { centre, zoom: map.getZoom() + levels }),
    };
    return followPresses(map, {
      press: ({ lngLat, point }) => void handlePress(latestView(), pressable, placeOf(lngLat), [point.x, point.y]),
      longPress: ({ lngLat }) => latestView().onLongPress?.(placeOf(lngLat)),
    });
  }, [map]);
}

export function BrowserMap(view: MapViewProps) {
  const { scheme, language, camera, limit } = view;
  const [opening] = useState(camera);
  const [map, setMap] = useState<MapLibreMap>();
  const [isDrawn, setDrawn] = useState(false);

  usePresses(map, view);
  useEffect(() => void map?.setTransformConstrain(limit && keepMiddleIn(limit)), [map, limit]);
  useEffect(() => {
    if (map && camera !== opening) move(map, camera);
  }, [map, camera, opening]);

  // Only the error of a map that could not be made, for want of WebGL, comes with no map.
  function fail({ target, error }: { target: unknown; error: unknown }) {
    logFailure(error);
    if (!target) view.onError();
  }

  return (
    <div data-testid="map" aria-busy={!map || !isDrawn} style={{ position: "absolute", inset: 0 }}>
      <Map
        mapLib={engine}
        mapStyle={baseStyle({ tilesUrl: TILES_NAME, scheme, language })}
        initialViewState={openingOf(opening)}
        maxZoom={MAX_ZOOM}
        maxPitch={0}
        dragRotate={false}
        attributionControl={false}
        onLoad={({ target }) => {
          target.touchZoomRotate.disableRotation();
          addPinImages(target).then(() => setMap(target), logFailure);
        }}
        onRender={() => setDrawn(false)}
        onIdle={({ target }) => {
          setDrawn(true);
          view.onMoved?.({ centre: placeOf(target.getCenter()), zoom: target.getZoom() });
        }}
        onError={fail}
      >
        {map && <Overlays Overlay={Overlay} {...view} />}
      </Map>
    </div>
  );
}
