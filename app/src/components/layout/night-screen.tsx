import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useColors } from "@/hooks/display/use-colors";

/** A screen that is dark in both themes, for a photo or the camera. Its text is `onHero`. */
export function NightScreen({ children }: { children?: ReactNode }) {
  const colors = useColors();
  return (
    <View style={{ flex: 1, backgroundColor: colors.night }}>
      {useIsFocused() && <StatusBar style="light" />}
      {children}
    </View>
  );
}
