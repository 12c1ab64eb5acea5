export const FONTS = { regular: "BIZUDPGothic_400Regular", bold: "BIZUDPGothic_700Bold", figure: "Inter_700Bold" };

// BIZ UDPGothic has no leading of its own, so every style sets a line height.
export const TEXT_STYLES = {
  headline: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 34 },
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 28 },
  strong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 26 },
  label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 21 },
  figureHuge: { fontFamily: FONTS.figure, fontSize: 48, lineHeight: 58 },
  figureLarge: { fontFamily: FONTS.figure, fontSize: 30, lineHeight: 38 },
  figure: { fontFamily: FONTS.figure, fontSize: 19, lineHeight: 26 },
  figureSmall: { fontFamily: FONTS.figure, fontSize: 15, lineHeight: 21 },
};
export type TextVariant = keyof typeof TEXT_STYLES;
