import { haversineM } from "@machiayumi/contract";
import { useState } from "react";
import { PlaceRow } from "@/components/spot/place-row";
import { PlaceSheet } from "@/components/spot/place-sheet";
import type { Place } from "@/domain/map/places";
import { usePosition } from "@/hooks/phone/use-position";
import { MapCard } from "./map-card";

export function PlaceCard({ place, onClose }: { place: Place; onClose: () => void }) {
  const me = usePosition();
  const [isOpen, setOpen] = useState(false);
  return (
    <MapCard onClose={onClose}>
      <PlaceRow place={place} distanceM={me ? haversineM(me, place) : undefined} onPress={() => setOpen(true)} />
      {isOpen && <PlaceSheet place={place} onClose={() => setOpen(false)} />}
    </MapCard>
  );
}
