import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Divider } from "react-native-paper";
import { Sheet } from "@/components/dialog/sheet";
import type { Place } from "@/domain/map/places";
import { PlaceRow } from "./place-row";
import { PlaceSheet } from "./place-sheet";

/** The places behind one marker. A single place opens at once; of several, the walker picks one and can come back. */
export function PlaceChooser({ places, onClose }: { places: Place[]; onClose: () => void }) {
  const { t } = useTranslation();
  const [pickedId, setPickedId] = useState<string>();
  const picked = places.find(({ id }) => id === pickedId);
  const [first, second] = places;

  if (!second) return first && <PlaceSheet seeThrough place={first} onClose={onClose} />;
  if (picked) return <PlaceSheet seeThrough place={picked} onClose={() => setPickedId(undefined)} />;
  return (
    <Sheet seeThrough title={t("map.chooser", { number: places.length })} onClose={onClose}>
      <View>
        {places.map((place) => (
          <Fragment key={place.id}>
            <Divider />
            <PlaceRow place={place} onPress={() => setPickedId(place.id)} />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
