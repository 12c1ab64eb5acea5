import { readFileSync } from "node:fs";
import { PbfReader } from "pbf";
import { describe, expect, it } from "vitest";
import { points } from "../../sample-town/map/geometry/points.ts";
import { distanceFieldOf } from "../distance-field.ts";

function readGlyph(field, glyph, reader) {
  if (field === 1) glyph.codePoint = reader.readVarint();
  if (field === 2) glyph.bitmap = reader.readBytes();
  if (field === 3) glyph.width = reader.readVarint();
  if (field === 4) glyph.height = reader.readVarint();
  if (field === 7) glyph.advance = reader.readVarint();
}

function readFontStack(field, glyphs, reader) {
  if (field === 3) glyphs.push(reader.readMessage(readGlyph, {}));
}

function bundledGlyph(character) {
  const wanted = character.charCodeAt(0);
  const start = Math.floor(wanted / 256) * 256;
  const file = new URL(`../../../app/src/assets/map/glyphs/${start}-${start + 255}.pbf`, import.meta.url);
  const reader = new PbfReader(readFileSync(file));
  const glyphs = reader.readFields((_field, found) => reader.readMessage(readFontStack, found), []);
  return glyphs.find(({ codePoint }) => codePoint === wanted);
}

describe("the bundled glyphs", () => {
  it.each([..."A7ō–’Ⅲ①々「ヶー３（ｱ﨑︵﹁"])("draw %s with the bitmap size that MapLibre checks for", (character) => {
    const { bitmap, width, height } = bundledGlyph(character);
    expect(bitmap).toHaveLength((width + 6) * (height + 6));
  });

  it("give a space room but no picture", () => {
    expect(bundledGlyph(" ")).toEqual({ codePoint: 32, width: 0, height: 0, advance: 8 });
  });
});

describe("a distance field", () => {
  it("rises by 32 a pixel and passes 192 at the outline", () => {
    const { bitmap } = distanceFieldOf([points("0,0 4,0 4,4 0,4")]);
    const middleRow = [...bitmap.slice(40, 50)];
    expect(middleRow).toEqual([112, 144, 176, 208, 240, 240, 208, 176, 144, 112]);
  });
});
