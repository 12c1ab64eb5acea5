import { Image } from "expo-image";
import { useRef, useState, type Ref } from "react";
import { StyleSheet, View, type GestureResponderEvent, type ViewInstance } from "react-native";
import { focalLength, turnBetween } from "@/domain/ar/placement";
import { DEGREE } from "@/domain/ar/vector";
import { useSignal } from "@/hooks/phone/use-signal";
import { phone } from "../phone";
import panorama from "./street.webp";

/** The panorama spans a full turn from north, and this many degrees with the horizon in the middle. */
const PANORAMA_HEIGHT_DEG = 80;
const STEEPEST_PITCH_DEG = 60;

export function turnPhoneBy(rightDeg: number, upDeg: number): void {
  const { bearingDeg, pitchDeg } = phone.heading.aim.get();
  phone.heading.turnTo({
    bearingDeg: (bearingDeg + rightDeg + 360) % 360,
    pitchDeg: Math.max(-STEEPEST_PITCH_DEG, Math.min(STEEPEST_PITCH_DEG, pitchDeg + upDeg)),
  });
}

/** What the fake phone's camera sees. Dragging it turns the phone. */
export function Street({ ref }: { ref: Ref<ViewInstance> }) {
  const { bearingDeg, pitchDeg } = useSignal(phone.heading.aim);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const lastTouch = useRef({ pageX: 0, pageY: 0 });
  const pointsPerDegree = focalLength(frame) * DEGREE;
  const width = Math.round(360 * pointsPerDegree);
  const height = Math.round(PANORAMA_HEIGHT_DEG * pointsPerDegree);
  const north = Math.round(frame.width / 2 + turnBetween(bearingDeg, 0) * pointsPerDegree);
  const horizon = frame.height / 2 + pitchDeg * pointsPerDegree;

  function grip({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    lastTouch.current = { pageX, pageY };
  }

  function drag(event: GestureResponderEvent) {
    const [from, to] = [lastTouch.current, event.nativeEvent];
    turnPhoneBy((from.pageX - to.pageX) / pointsPerDegree, (to.pageY - from.pageY) / pointsPerDegree);
    grip(event);
  }

  return (
    <View
      ref={ref}
      collapsable={false}
      style={[StyleSheet.absoluteFill, styles.sky]}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={grip}
      onResponderMove={drag}
    >
      <View style={[StyleSheet.absoluteFill, styles.ground, { top: horizon }]} />
      {[north - width, north].map((left, index) => (
        <View key={index} style={[styles.turn, { left, top: horizon - height / 2, width, height }]}>
          <Image
            source={panorama}
            accessibilityLabel=""
            contentFit="fill"
            loading="eager"
            style={StyleSheet.absoluteFill}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { overflow: "hidden", backgroundColor: "#3F90D0", userSelect: "none" },
  ground: { backgroundColor: "#C8AE8E" },
  turn: { position: "absolute", pointerEvents: "none" },
});
