import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While `enabled`, Android's back button calls `onBack` and does not leave the screen. */
export function useBackButton(enabled: boolean, onBack: () => void): void {
  const isActive = useIsFocused() && enabled && Platform.OS === "android";
  const goBack = useEffectEvent(onBack);

  // The latest listener wins, so subscribing again on a render would take the button from an open sheet.
  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
