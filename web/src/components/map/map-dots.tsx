import type { LatLng } from "@machiayumi/contract";
import { Layer, Source } from "@vis.gl/react-maplibre";
import type { MultiPoint } from "geojson";
import { useMemo } from "react";

interface Props {
  id: string;
  places: readonly LatLng[];
  color: string;
  radius?: number;
  minZoom?: number;
}

/** Any number of places on a <CityMap>. */
export function MapDots({ id, places, color, radius = 6, minZoom = 0 }: Props) {
  const dots = useMemo<MultiPoint>(
    () => ({ type: "MultiPoint", coordinates: places.map(({ lat, lng }) => [lng, lat]) }),
    [places],
  );

  return (
    <Source id={id} type="geojson" data={dots}>
      <Layer
        id={id}
        type="circle"
        minzoom={minZoom}
        paint={{
          "circle-color": color,
          "circle-radius": radius,
          "circle-stroke-color": "#fff",
          "circle-stroke-width": 2,
        }}
      />
    </Source>
  );
}
