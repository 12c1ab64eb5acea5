import type { LatLng } from "@machiayumi/contract";
import { useState } from "react";
import type { TabParams } from "@/constants/routes";
import { useContent } from "@/hooks/content/use-content";
import { useMapCamera } from "./use-map-camera";
import { usePlaces } from "./use-places";

/** What the walker is doing on the Map tab. */
export type MapMode =
  | { name: "browsing" }
  | { name: "adding" }
  | { name: "measuring"; points: LatLng[] }
  | { name: "showing"; spotId?: string; routeId?: string };

export const BROWSING: MapMode = { name: "browsing" };

/** The Map tab's state. `asked` is the spot or route that another screen has asked it to show. */
export function useMapMode(asked: TabParams["Map"]) {
  const [mode, setMode] = useState<MapMode>(BROWSING);
  const [answered, setAnswered] = useState<TabParams["Map"]>();
  const view = useMapCamera();
  const places = usePlaces();
  const routes = useContent("routes");

  const find = ({ spotId, routeId }: TabParams["Map"] = {}) => ({
    place: places.all.find(({ id }) => id === spotId),
    route: routes?.find(({ id }) => id === routeId),
  });

  if (asked && asked !== answered && places.isRead && routes) {
    const { place, route } = find(asked);
    setAnswered(asked);
    setMode({ name: "showing", ...asked });
    if (place) view.lookAt(place);
    if (route) view.lookOver(route);
  }

  return { ...view, mode, setMode, featured: find(mode.name === "showing" ? mode : undefined) };
}
