import type { Route } from "@machiayumi/contract";
import { Layer, Source } from "@vis.gl/react-maplibre";
import type { LineString } from "geojson";
import { useMemo } from "react";
import { useOverlayColors } from "./overlay-colors";

const ROUNDED = { "line-cap": "round", "line-join": "round" } as const;

/** A route on a <CityMap>. A muted one stands back from the others. */
export function MapLine({ id, polyline, muted }: { id: string; polyline: Route["polyline"]; muted?: boolean }) {
  const colors = useOverlayColors();
  const line = useMemo<LineString>(
    () => ({ type: "LineString", coordinates: polyline.map(([lat, lng]) => [lng, lat]) }),
    [polyline],
  );

  return (
    <Source id={id} type="geojson" data={line}>
      <Layer id={id} type="line" layout={ROUNDED} paint={{ "line-color": colors.edge, "line-width": 9 }} />
      <Layer
        id={`${id}-core`}
        type="line"
        layout={ROUNDED}
        paint={{ "line-color": muted ? colors.muted : colors.line, "line-width": 5 }}
      />
    </Source>
  );
}
