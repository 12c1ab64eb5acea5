import { lazy, Suspense } from "react";
import { Platform } from "react-native";
import type { MapProvider, MapViewProps } from "@/services/map";

// Neither engine can even be imported where the other one runs.
const Engine = lazy<MapProvider["View"]>(async () => {
  if (Platform.OS === "web") return { default: (await import("./browser-map")).BrowserMap };
  else return { default: (await import("@/services/map/phone-map")).phoneMap.View };
});

function PreviewMap(view: MapViewProps) {
  return (
    <Suspense>
      <Engine {...view} />
    </Suspense>
  );
}

/** maplibre-gl in a browser, and the phone's own map on a development build. */
export const previewMap: MapProvider = { View: PreviewMap };
