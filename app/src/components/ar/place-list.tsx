import { textIn } from "@machiayumi/contract";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { ListRow } from "@/components/layout/list-row";
import { Panel } from "@/components/layout/panel";
import { ShowOnMapButton } from "@/components/spot/show-on-map-button";
import { SpotSheet } from "@/components/spot/spot-sheet";
import { RADIUS } from "@/constants/layout";
import type { ArPlace } from "@/domain/ar/gate";
import { useLanguage } from "@/hooks/display/use-language";
import { distanceText } from "@/utils/format";
import { PlacePicture } from "./place-picture";
import { StartButton } from "./start-button";

export function PlaceList({ title, places }: { title: string; places: ArPlace[] }) {
  const language = useLanguage();
  const [chosenId, setChosenId] = useState<string>();
  const chosen = places.find(({ asset }) => asset.id === chosenId);
  const close = () => setChosenId(undefined);
  // A place that has left the list must not open its sheet again when it comes back.
  if (chosenId && !chosen) close();
  if (places.length === 0) return null;

  return (
    <Panel title={title}>
      {places.map((place) => (
        <ListRow
          key={place.asset.id}
          leading={<PlacePicture place={place} style={styles.thumbnail} />}
          label={textIn(language, place.spot, "name")}
          hint={place.way ? distanceText(place.way.distanceM) : undefined}
          onPress={() => setChosenId(place.asset.id)}
        />
      ))}
      {chosen && (
        <SpotSheet spot={chosen.spot} onClose={close}>
          {chosen.gate === "open" && <StartButton place={chosen} onLeave={close} />}
          <ShowOnMapButton spotId={chosen.spot.id} onLeave={close} />
        </SpotSheet>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 64, height: 48, borderRadius: RADIUS } });
