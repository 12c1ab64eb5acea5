import type { LatLng } from "@machiayumi/contract";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AddCard } from "@/components/map/add-card";
import { CategoryChips } from "@/components/map/category-chips";
import { MapNote } from "@/components/map/map-note";
import { MapTools } from "@/components/map/map-tools";
import { MeasureCard } from "@/components/map/measure-card";
import { PlaceCard } from "@/components/map/place-card";
import { RouteCard } from "@/components/map/route-card";
import { SpotMap } from "@/components/map/spot-map";
import { NewCustomSpot } from "@/components/spot/new-custom-spot";
import { PlaceChooser } from "@/components/spot/place-chooser";
import type { ScreenProps } from "@/constants/routes";
import { blankCustomSpot } from "@/domain/map/custom-spots";
import { placesAt } from "@/domain/map/places";
import { useBackButton } from "@/hooks/display/use-back-button";
import { BROWSING, useMapMode } from "@/hooks/map/use-map-mode";
import { usePlaces } from "@/hooks/map/use-places";
import { useSession } from "@/hooks/session/use-session";
import type { CustomSpot } from "@/storage/custom-spots";

export function MapScreen({ route: { params } }: ScreenProps<"Map">) {
  const session = useSession();
  const { all, shown } = usePlaces();
  const { mode, setMode, featured, camera, onMoved, onLayout, zoomBy, lookAt, liftAboveSheet } = useMapMode(params);
  const [pressedId, setPressedId] = useState<string>();
  const [draft, setDraft] = useState<CustomSpot>();

  const pressed = all.find(({ id }) => id === pressedId);
  const browse = () => setMode(BROWSING);
  const measure = (points: LatLng[]) => setMode({ name: "measuring", points });
  const measured = mode.name === "measuring" ? mode.points : undefined;
  const takesPlaces = mode.name === "measuring" || mode.name === "adding";
  const hasCard = takesPlaces || featured.place !== undefined || featured.route !== undefined;
  useBackButton(hasCard, browse);

  function openMarker(markerId: string) {
    const place = all.find(({ id }) => id === markerId);
    if (place) liftAboveSheet(place);
    setPressedId(markerId);
  }

  function beginSpot(place: LatLng) {
    session.haptics.knock();
    setDraft(blankCustomSpot(session, place));
  }

  function showSaved({ id }: CustomSpot) {
    setDraft(undefined);
    setMode({ name: "showing", spotId: id });
  }

  // A slow tap is still a tap while measuring.
  const takePlace = measured ? (place: LatLng) => measure([...measured, place]) : beginSpot;

  return (
    <View style={styles.screen} onLayout={onLayout}>
      <SpotMap
        camera={camera}
        featuredPlace={draft ?? pressed ?? featured.place}
        featuredRouteId={featured.route?.id}
        measured={measured}
        onMoved={onMoved}
        onPressMarker={openMarker}
        onPressLine={(routeId) => setMode({ name: "showing", routeId })}
        onPressPlace={takesPlaces ? takePlace : undefined}
        onLongPress={takePlace}
      />
      <CategoryChips />
      <MapTools hasCard={hasCard} onMode={setMode} onZoom={zoomBy} onFoundMe={lookAt} />
      {!hasCard && <MapNote />}
      {measured && <MeasureCard points={measured} onChange={measure} onClose={browse} />}
      {mode.name === "adding" && <AddCard onPlace={beginSpot} onClose={browse} />}
      {featured.place && <PlaceCard place={featured.place} onClose={browse} />}
      {featured.route && <RouteCard route={featured.route} onClose={browse} />}
      {pressed && (
        <PlaceChooser
          // A featured spot is on the map whatever the chips say.
          places={placesAt(pressed, pressed.id === featured.place?.id ? all : shown)}
          onClose={() => setPressedId(undefined)}
        />
      )}
      {draft && <NewCustomSpot spot={draft} onSaved={() => showSaved(draft)} onClose={() => setDraft(undefined)} />}
    </View>
  );
}

// The padding keeps the map's credit in view.
const styles = StyleSheet.create({ screen: { flex: 1, paddingBottom: 26 } });
