import { configureFonts, DefaultTheme, type MD3Theme } from "react-native-paper";
import { DARK_COLORS, LIGHT_COLORS, type Colors } from "./colors";
import { RADIUS } from "./layout";
import { FONTS } from "./typography";

export type PaperTheme = MD3Theme & { palette: Colors };

function paperTheme(palette: Colors, { dark }: { dark: boolean }): PaperTheme {
  return {
    ...DefaultTheme,
    dark,
    palette,
    roundness: RADIUS,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: "400", letterSpacing: 0 } }),
    colors: {
      ...DefaultTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      background: palette.ground,
      surface: palette.panel,
      onSurface: palette.text,
      onSurfaceVariant: palette.quiet,
      outline: palette.quiet,
      outlineVariant: palette.line,
      error: palette.accent,
      inverseSurface: palette.text,
      backdrop: palette.scrim,
    },
  };
}

export const PAPER_THEMES = {
  light: paperTheme(LIGHT_COLORS, { dark: false }),
  dark: paperTheme(DARK_COLORS, { dark: true }),
};
