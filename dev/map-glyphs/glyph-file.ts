import { PbfWriter } from "pbf";
import type { DistanceField } from "./distance-field.ts";

interface MapGlyph extends DistanceField {
  codePoint: number;
  advance: number;
}

interface FontStack {
  name: string;
  range: string;
  glyphs: MapGlyph[];
}

// How far below the top of a line MapLibre sets the kanji that it draws itself. With the font's own ascent, the digits
// of 国道17号 would float above them.
const BASELINE_PX = 27;

// The numbers are the fields of MapLibre's glyphs.proto.
function writeGlyph(glyph: MapGlyph, writer: PbfWriter): void {
  writer.writeVarintField(1, glyph.codePoint);
  if (glyph.bitmap) writer.writeBytesField(2, glyph.bitmap);
  writer.writeVarintField(3, glyph.width);
  writer.writeVarintField(4, glyph.height);
  writer.writeSVarintField(5, glyph.left);
  writer.writeSVarintField(6, glyph.top - BASELINE_PX);
  writer.writeVarintField(7, glyph.advance);
}

function writeFontStack({ name, range, glyphs }: FontStack, writer: PbfWriter): void {
  writer.writeStringField(1, name);
  writer.writeStringField(2, range);
  for (const glyph of glyphs) writer.writeMessage(3, writeGlyph, glyph);
}

export function glyphFile(fontStack: FontStack): Uint8Array {
  const writer = new PbfWriter();
  writer.writeMessage(1, writeFontStack, fontStack);
  return writer.finish();
}
