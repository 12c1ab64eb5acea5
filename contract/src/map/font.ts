/**
 * The only font stack that a layer may name. On a phone it is the folder of the glyph files. A browser takes it as a
 * font family, and falls back to its sans-serif.
 */
export const MAP_FONT = "BIZUDPGothic_400Regular";
