import { useTheme } from "react-native-paper";
import type { Colors } from "@/constants/colors";
import type { PaperTheme } from "@/constants/paper-themes";

export function useColors(): Colors {
  return useTheme<PaperTheme>().palette;
}
