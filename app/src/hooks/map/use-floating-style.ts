import type { ViewStyle } from "react-native";
import { useTheme } from "react-native-paper";
import { RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/display/use-colors";

/** A panel that floats over the map. The edge sets it apart in the dark, where a shadow cannot. */
export function useFloatingStyle(): ViewStyle {
  const colors = useColors();
  const { dark } = useTheme();
  return {
    backgroundColor: colors.panel,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: dark ? colors.heroBar : colors.line,
    boxShadow: "0 1px 4px rgba(11, 14, 20, 0.2)",
  };
}
