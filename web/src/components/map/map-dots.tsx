import type { LatLng } from "@machiayumi/contract";
import { Layer, Source } from "@vis.gl/react-maplibre";
import type { MultiPoint } from "geojson";
import { useMemo } from "react";

/** Any number of places on a <CityMap>. */
export function MapDots({ id, places, color }: { id: string; places: readonly LatLng[]; color: string }) {
  const dots = useMemo<MultiPoint>(
    () => ({ type: "MultiPoint", coordinates: places.map(({ lat, lng }) => [lng, lat]) }),
    [places],
  );

  return (
    <Source id={id} type="geojson" data={dots}>
      <Layer
        id={id}
        type="circle"
        paint={{ "circle-color": color, "circle-radius": 6, "circle-stroke-color": "#fff", "circle-stroke-width": 2 }}
      />
    </Source>
  );
}
