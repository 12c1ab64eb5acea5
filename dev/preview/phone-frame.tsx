import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSignal } from "@/hooks/phone/use-signal";
import { memory } from "../stand-ins/phone";

export const frameWidth = memory("frameWidth", 390);

/** A phone-sized box in a wide window; the whole window in a narrow one. */
export function PhoneFrame({ framed, children }: { framed: boolean; children: ReactNode }) {
  const width = useSignal(frameWidth);
  return (
    <View style={framed ? styles.bezel : styles.fill}>
      <View testID="phone" style={framed ? [styles.screen, { width, height: width * 2 + 20 }] : styles.fill}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bezel: {
    alignSelf: "center",
    maxHeight: "98%",
    paddingHorizontal: 10,
    paddingVertical: 22,
    borderRadius: 32,
    backgroundColor: "#05070A",
  },
  screen: { flexShrink: 1, overflow: "hidden", borderRadius: 8 },
});
