import "maplibre-gl/dist/maplibre-gl.css";
import tilesPath from "@machiayumi/city/map.pmtiles?url";
import { city, type LatLng } from "@machiayumi/contract";
import { baseStyle } from "@machiayumi/contract/map/base-style";
import { boundsOf } from "@machiayumi/contract/map/bounds";
import { Map, NavigationControl, type MapProps, type MapRef } from "@vis.gl/react-maplibre";
import { useMemo, useState, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { cn } from "@/lib/cn";
import { useLanguage } from "@/lib/language";
import { useColorScheme } from "@/lib/theme";
import { Callout } from "../callout";
import { loadMapLibre } from "./load-maplibre";

const TILES_URL = new URL(tilesPath, location.origin).href;

interface Props extends MapProps {
  label: string;
  /** What the map shows when it opens: these places, or the whole city if there are none. */
  frame?: readonly LatLng[];
  className?: string;
  ref?: Ref<MapRef>;
}

export function CityMap({ label, frame = [], className, children, ...map }: Props) {
  const { t } = useTranslation();
  const scheme = useColorScheme();
  const language = useLanguage();
  const style = useMemo(() => baseStyle({ tilesUrl: TILES_URL, scheme, language }), [scheme, language]);
  const [mapLibre] = useState(loadMapLibre);
  const [{ west, south, east, north }] = useState(() => (frame.length > 0 ? boundsOf(frame) : city.bounds));
  const [isDrawn, setIsDrawn] = useState(false);
  const [cannotStart, setCannotStart] = useState(false);

  // Only the error of a map that could not be made, for want of WebGL, comes with no map.
  function handleError({ target, error }: { target: unknown; error: unknown }) {
    if (target) console.error(error);
    else setCannotStart(true);
  }

  if (cannotStart) return <Callout tone="caution">{t("map.unavailable")}</Callout>;
  return (
    <div
      aria-busy={!isDrawn}
      className={cn("isolate h-112 max-h-[70dvh] overflow-hidden rounded-lg bg-sunken text-black", className)}
    >
      <Map
        mapLib={mapLibre}
        mapStyle={style}
        initialViewState={{
          bounds: [west, south, east, north],
          fitBoundsOptions: { padding: frame.length > 0 ? 48 : 0, maxZoom: 15.5 },
        }}
        maxZoom={19}
        maxPitch={0}
        dragRotate={false}
        renderWorldCopies={false}
        cooperativeGestures
        locale={{
          "Map.Title": label,
          "Marker.Title": t("map.pin"),
          "NavigationControl.ZoomIn": t("map.zoomIn"),
          "NavigationControl.ZoomOut": t("map.zoomOut"),
          "CooperativeGesturesHandler.WindowsHelpText": t("map.scrollWindows"),
          "CooperativeGesturesHandler.MacHelpText": t("map.scrollMac"),
          "CooperativeGesturesHandler.MobileHelpText": t("map.scrollTouch"),
        }}
        attributionControl={{ compact: false }}
        onIdle={() => setIsDrawn(true)}
        onError={handleError}
        {...map}
      >
        <NavigationControl showCompass={false} />
        {children}
      </Map>
    </div>
  );
}
