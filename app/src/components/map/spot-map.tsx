import type { LatLng, Route } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { cityAnd } from "@/domain/map/camera";
import { markerOf, markersOf, pathOf, placesAt, type Place } from "@/domain/map/places";
import { useContent } from "@/hooks/content/use-content";
import { usePlaces } from "@/hooks/map/use-places";
import { usePosition } from "@/hooks/phone/use-position";
import type { MapLine } from "@/services/map";
import { CityMap, type CityMapProps } from "./city-map";

interface Props extends Omit<CityMapProps, "label" | "style" | "lines"> {
  featuredPlace?: Place;
  featuredRouteId?: string;
  measured?: LatLng[];
}

function linesOf(routes: Route[] = [], featuredId?: string, measured?: LatLng[]): MapLine[] {
  const lines = routes.map((route): MapLine => {
    return { id: route.id, stretches: [pathOf(route)], look: route.id === featuredId ? "featured" : "plain" };
  });
  return measured ? [...lines, { id: "measured", stretches: [measured], look: "measuring" }] : lines;
}

/** A fix arrives every second, and only this much renders again. */
function MapWithMe(props: CityMapProps) {
  return <CityMap {...props} me={usePosition()} />;
}

/** The Map tab's map: the spots that the chips let through, the routes and the walker. */
export function SpotMap({ featuredPlace, featuredRouteId, measured, ...map }: Props) {
  const { t } = useTranslation();
  const { all, shown } = usePlaces();
  const routes = useContent("routes");

  return (
    <MapWithMe
      {...map}
      label={t("map.spoken")}
      style={StyleSheet.absoluteFill}
      limit={cityAnd([...all, ...(routes ?? []).flatMap(pathOf)])}
      markers={markersOf(shown)}
      featuredMarker={featuredPlace && { ...markerOf(featuredPlace), count: placesAt(featuredPlace, shown).length }}
      lines={linesOf(routes, featuredRouteId, measured)}
    />
  );
}
