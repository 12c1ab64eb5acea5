import { useColorScheme } from "@/lib/theme";

// The map draws on a canvas, which the style sheet's colours do not reach.
const COLORS = {
  light: { line: "#23406e", muted: "#8a8f9a", accent: "#b8401f", edge: "#ffffff" },
  dark: { line: "#a9c3f5", muted: "#717b90", accent: "#ff9e7d", edge: "#10141c" },
};

export function useOverlayColors() {
  return COLORS[useColorScheme()];
}
