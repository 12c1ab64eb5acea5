import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";
import { DARK_COLORS, LIGHT_COLORS, type Colors } from "./colors";
import { RADIUS } from "./layout";
import { FONTS } from "./typography";

export type PaperTheme = MD3Theme & { palette: Colors };

function paperTheme(base: MD3Theme, palette: Colors): PaperTheme {
  return {
    ...base,
    palette,
    roundness: RADIUS,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: "400", letterSpacing: 0 } }),
    colors: {
      ...base.colors,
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
  light: paperTheme(MD3LightTheme, LIGHT_COLORS),
  dark: paperTheme(MD3DarkTheme, DARK_COLORS),
};
