import { mkdir, readFile, writeFile } from "node:fs/promises";
import { MAP_FONT } from "@machiayumi/contract/map/font";
import { create } from "fontkit";
import { codePointsByRange, glyphFor } from "./characters.ts";
import { distanceFieldOf } from "./distance-field.ts";
import { glyphFile } from "./glyph-file.ts";
import { outlineOf } from "./outline.ts";

const FONT_FILE = "@expo-google-fonts/biz-udpgothic/400Regular/BIZUDPGothic_400Regular.ttf";
const OUTPUT = new URL("../../app/src/assets/map/glyphs/", import.meta.url);
/** MapLibre scales every label from glyphs of this size. */
const EM_PX = 24;

const font = create(await readFile(new URL(import.meta.resolve(FONT_FILE))));
if ("fonts" in font) throw new Error(`${FONT_FILE} holds several fonts.`);
const pixelsPerUnit = EM_PX / font.unitsPerEm;

await mkdir(OUTPUT, { recursive: true });
for (const [range, codePoints] of codePointsByRange()) {
  const glyphs = codePoints.flatMap((codePoint) => {
    const glyph = glyphFor(font, codePoint);
    if (!glyph) return [];
    const advance = Math.round(glyph.advanceWidth * pixelsPerUnit);
    return { codePoint, advance, ...distanceFieldOf(outlineOf(glyph, pixelsPerUnit)) };
  });
  await writeFile(new URL(`${range}.pbf`, OUTPUT), glyphFile({ name: MAP_FONT, range, glyphs }));
  console.log(`Wrote ${range}.pbf: ${glyphs.length} glyphs.`);
}
