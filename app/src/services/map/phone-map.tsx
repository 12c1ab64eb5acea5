import type { LatLng } from "@machiayumi/contract";
import { baseStyle } from "@machiayumi/contract/map/base-style";
import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map,
  type CameraRef,
  type LngLat,
  type MapRef,
  type PressEvent,
  type ViewState,
} from "@maplibre/maplibre-react-native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { CITY_ZOOM, MAX_ZOOM } from "@/constants/zoom";
import { logFailure } from "@/utils/errors";
import type { MapCamera, MapProvider, MapViewProps } from ".";
import { cornersOf, lngLatOf } from "./overlay-data";
import { layerAbove, Overlays, type OverlayProps } from "./overlays";
import { unpackMapFiles, type MapFiles } from "./phone-map-files";
import { PIN_IMAGES } from "./pin-images";
import { handlePress } from "./presses";

const GLIDE = { duration: 500, easing: "ease" } as const;
const JUMP = { duration: 0 };

const placeOf = ([lng, lat]: LngLat): LatLng => ({ lat, lng });

function stopOf(camera: MapCamera) {
  return "bounds" in camera
    ? { bounds: cornersOf(camera.bounds), padding: camera.padding }
    : { center: lngLatOf(camera.centre), zoom: camera.zoom };
}

function Overlay({ id, data, layers, clustering }: OverlayProps) {
  return (
    <GeoJSONSource id={id} data={data} {...clustering}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} beforeId={layerAbove(layer)} />
      ))}
    </GeoJSONSource>
  );
}

function NativeMap({ files, view }: { files: MapFiles; view: MapViewProps }) {
  const { scheme, language, camera, limit } = view;
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const [opening] = useState(camera);
  const [isLoaded, setLoaded] = useState(false);
  const motion = useReducedMotion() ? JUMP : GLIDE;

  // A move that is asked for before the map has loaded would be dropped, so it waits.
  useEffect(() => {
    if (isLoaded && camera !== opening) cameraRef.current?.setStop({ ...stopOf(camera), ...motion }).catch(logFailure);
  }, [isLoaded, camera, opening, motion]);

  function press({ lngLat, point }: PressEvent) {
    const map = mapRef.current;
    if (!map) return;
    const zoomIn = async (centre: LatLng, levels: number) =>
      cameraRef.current?.setStop({ ...stopOf({ centre, zoom: (await map.getZoom()) + levels }), ...motion });
    handlePress(view, { featuresIn: map.queryRenderedFeatures.bind(map), zoomIn }, placeOf(lngLat), point).catch(
      logFailure,
    );
  }

  // Android leaves out what it cannot yet tell, and `center` is off the middle while a move's padding lasts.
  function reportMove({ bounds, zoom }: Partial<ViewState>) {
    if (!bounds || zoom === undefined) return;
    const [west, south, east, north] = bounds;
    view.onMoved?.({ centre: { lat: (south + north) / 2, lng: (west + east) / 2 }, zoom });
  }

  return (
    <Map
      ref={mapRef}
      mapStyle={baseStyle({ ...files, scheme, language })}
      // A surface view would ignore rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onPress={({ nativeEvent }) => press(nativeEvent)}
      onLongPress={({ nativeEvent }) => view.onLongPress?.(placeOf(nativeEvent.lngLat))}
      onRegionDidChange={({ nativeEvent }) => reportMove(nativeEvent)}
      onDidFinishLoadingMap={() => setLoaded(true)}
      onDidFailLoadingMap={() => view.onError()}
    >
      <Camera
        ref={cameraRef}
        initialViewState={stopOf(opening)}
        maxZoom={MAX_ZOOM}
        minZoom={limit && CITY_ZOOM}
        maxBounds={limit && cornersOf(limit)}
      />
      <Images images={PIN_IMAGES} />
      <Overlays Overlay={Overlay} {...view} />
    </Map>
  );
}

function PhoneMap(view: MapViewProps) {
  const [files, setFiles] = useState<MapFiles>();
  const fail = useEffectEvent((error: unknown) => {
    logFailure(error);
    view.onError();
  });
  useEffect(() => void unpackMapFiles().then(setFiles, (error: unknown) => fail(error)), []);
  return files && <NativeMap files={files} view={view} />;
}

export const phoneMap: MapProvider = { View: PhoneMap };
