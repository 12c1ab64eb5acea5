import type { ReactNode } from "react";
import type { Place } from "@/domain/map/places";
import { CustomSpotSheet } from "./custom-spot-sheet";
import { SpotSheet } from "./spot-sheet";

interface Props {
  place: Place;
  seeThrough?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

export function PlaceSheet({ place, ...sheet }: Props) {
  return place.category === "mySpot" ? (
    <CustomSpotSheet spot={place} {...sheet} />
  ) : (
    <SpotSheet spot={place} {...sheet} />
  );
}
