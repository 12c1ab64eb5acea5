import { offsetPosition, textIn } from "@machiayumi/contract";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { arPlaces, type ArPlace } from "@/domain/ar/gate";
import { useSignal } from "@/hooks/phone/use-signal";
import { turnPhoneBy } from "../../stand-ins/camera/street";
import { phone } from "../../stand-ins/phone";
import { Action, Choice, Fold, Note, Toggle } from "../kit";
import { useCityContent } from "../use-city-content";

const BEARINGS = { north: 0, east: 90, south: 180, west: 270 };

function PlaceActions({ place: { spot } }: { place: ArPlace }) {
  const name = textIn("en", spot, "name");
  const standAt = (offset: { eastM?: number; northM: number }) => phone.location.moveTo(offsetPosition(spot, offset));
  return (
    <View style={styles.pair}>
      <Action label={`Stand at ${name}`} onPress={() => standAt({ northM: -15 })} />
      <Action label={`200 m from ${name}`} onPress={() => standAt({ eastM: 120, northM: -160 })} />
    </View>
  );
}

function AimControls() {
  const { bearingDeg, pitchDeg } = useSignal(phone.heading.aim);
  return (
    <>
      <Note>
        The camera faces {Math.round(bearingDeg)}°, tilted {Math.round(pitchDeg)}°. Dragging the street turns it too.
      </Note>
      <Action label="Turn left" onPress={() => turnPhoneBy(-10, 0)} />
      <Action label="Turn right" onPress={() => turnPhoneBy(10, 0)} />
      <Action label="Tilt up" onPress={() => turnPhoneBy(0, 10)} />
      <Action label="Tilt down" onPress={() => turnPhoneBy(0, -10)} />
      {Object.entries(BEARINGS).map(([name, to]) => (
        <Action
          key={name}
          label={`Face ${name}`}
          onPress={() => phone.heading.turnTo({ bearingDeg: to, pitchDeg: 0 })}
        />
      ))}
    </>
  );
}

function Gallery() {
  const photos = useSignal(phone.gallery.photos);
  return (
    <>
      <Toggle label="Saving fails" signal={phone.gallery.isFull} />
      <Note>The phone's gallery: photos taken in AR stay here until the page is reloaded.</Note>
      {photos.map((uri, index) => (
        <Image
          key={index}
          source={{ uri }}
          accessibilityLabel={`Saved photo ${index + 1}`}
          contentFit="contain"
          style={styles.photo}
        />
      ))}
    </>
  );
}

export function ArControls() {
  const places = arPlaces(useCityContent("spots"), useCityContent("arAssets"), null);
  return (
    <Fold title="AR" summary="Stand at a spot, and aim the camera">
      {places.map((place) => (
        <PlaceActions key={place.asset.id} place={place} />
      ))}
      <AimControls />
      <Choice options={{ Compass: true, "No compass": false }} signal={phone.heading.hasCompass} />
      <Action label="Camera fails" onPress={() => phone.camera.running.get()?.onError?.()} />
      <Gallery />
    </Fold>
  );
}

const styles = StyleSheet.create({
  pair: { width: "100%", flexDirection: "row", flexWrap: "wrap", gap: 6 },
  photo: { width: 117, height: 240 },
});
