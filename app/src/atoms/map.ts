import { atom } from "jotai";
import type { PlaceCategory } from "@/domain/map/places";

/** The map and the list of spots share their chips. */
export const chosenCategoriesAtom = atom<readonly PlaceCategory[]>([]);
