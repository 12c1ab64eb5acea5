import type { Route, Spot } from "@machiayumi/contract";
import { useAtomValue } from "jotai";
import { chosenCategoriesAtom } from "@/atoms/map";
import { inCategories, pathOf, type Place } from "@/domain/map/places";
import { spotsAlong } from "@/domain/map/spots-along";
import { useContent } from "@/hooks/content/use-content";
import { useAction } from "@/hooks/session/use-action";
import { useStored } from "@/hooks/session/use-stored";
import { listCustomSpots, removeCustomSpot } from "@/storage/custom-spots";

export function useCustomSpots() {
  return useStored("custom_spots", [], listCustomSpots);
}

export function useRemoveCustomSpot() {
  return useAction(({ db }, id: string) => removeCustomSpot(db, id));
}

/** Every spot, and those that the category chips let through. */
export function usePlaces() {
  const custom = useCustomSpots();
  const published = useContent("spots");
  const chosen = useAtomValue(chosenCategoriesAtom);
  const all: readonly Place[] = [...(custom ?? []), ...(published ?? [])];
  return { all, shown: inCategories(all, chosen), isRead: custom !== undefined && published !== undefined };
}

export function useSpotsAlong(route: Route): Spot[] {
  return spotsAlong(pathOf(route), useContent("spots") ?? []);
}
