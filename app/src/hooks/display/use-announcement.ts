import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader say the text whenever it changes. iOS has no live regions to do so. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
