import type { Font, Glyph } from "fontkit";

const RANGE_SIZE = 256;
const VERTICAL_PUNCTUATION = /[\ufe10-\ufe19\ufe30-\ufe48]/;
const ASCII_TO_FULL_WIDTH = 0xfee0;
/** Normalising these gives a row of full stops, or a dash that the font does not turn. */
const HORIZONTAL_FORMS: Record<string, string> = { "︙": "…", "︰": "‥", "︱": "―", "︲": "‐" };

/** What Japanese place names use besides the common kanji, which MapLibre Native draws with the phone's own fonts. */
const BLOCKS: [first: number, last: number][] = [
  [0x0020, 0x017f], // Latin, with the macrons of Shōnan
  [0x0391, 0x03c9], // Greek
  [0x2010, 0x203b], // Dashes and quotation marks
  [0x2116, 0x217b], // № and Roman numerals
  [0x2212, 0x2212], // The minus sign, often typed for a hyphen
  [0x2460, 0x2473], // ① to ⑳
  [0x25a0, 0x2606], // ■ ○ ☆
  [0x3000, 0x30ff], // 々 〇 「」, and the kana that share their file
  [0x3231, 0x3239], // ㈱ ㈲
  [0xf900, 0xfa6d], // Variant kanji such as 﨑
  [0xfe10, 0xfe48], // Punctuation for vertical labels
  [0xff01, 0xff9f], // Full-width and half-width forms
];

/** The code points, by the name of the file in which MapLibre looks for them. */
export function codePointsByRange(): Map<string, number[]> {
  const codePoints = BLOCKS.flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, n) => first + n));
  return Map.groupBy(codePoints, (codePoint) => {
    const start = codePoint - (codePoint % RANGE_SIZE);
    return `${start}-${start + RANGE_SIZE - 1}`;
  });
}

export function glyphFor(font: Font, codePoint: number): Glyph | undefined {
  if (font.hasGlyphForCodePoint(codePoint)) return font.glyphForCodePoint(codePoint);
  const character = String.fromCharCode(codePoint);
  if (!VERTICAL_PUNCTUATION.test(character)) return undefined;

  // MapLibre asks for ︵, which the font has only as the vertical alternate of （.
  const plain = (HORIZONTAL_FORMS[character] ?? character.normalize("NFKC")).charCodeAt(0);
  const fullWidth = plain < 0x80 ? plain + ASCII_TO_FULL_WIDTH : plain;
  if (!font.hasGlyphForCodePoint(fullWidth)) return undefined;
  return font.layout(String.fromCharCode(fullWidth), ["vert"], "kana").glyphs[0];
}
