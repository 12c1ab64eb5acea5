import from0 from "@/assets/map/glyphs/0-255.pbf";
import from256 from "@/assets/map/glyphs/256-511.pbf";
import from768 from "@/assets/map/glyphs/768-1023.pbf";
import from8192 from "@/assets/map/glyphs/8192-8447.pbf";
import from8448 from "@/assets/map/glyphs/8448-8703.pbf";
import from8704 from "@/assets/map/glyphs/8704-8959.pbf";
import from9216 from "@/assets/map/glyphs/9216-9471.pbf";
import from9472 from "@/assets/map/glyphs/9472-9727.pbf";
import from9728 from "@/assets/map/glyphs/9728-9983.pbf";
import from12288 from "@/assets/map/glyphs/12288-12543.pbf";
import from12800 from "@/assets/map/glyphs/12800-13055.pbf";
import from63744 from "@/assets/map/glyphs/63744-63999.pbf";
import from64000 from "@/assets/map/glyphs/64000-64255.pbf";
import from65024 from "@/assets/map/glyphs/65024-65279.pbf";
import from65280 from "@/assets/map/glyphs/65280-65535.pbf";

/** The bundled glyph files, by the first code point of their range. */
export const GLYPH_ASSETS = new Map([
  [0, from0],
  [256, from256],
  [768, from768],
  [8192, from8192],
  [8448, from8448],
  [8704, from8704],
  [9216, from9216],
  [9472, from9472],
  [9728, from9728],
  [12288, from12288],
  [12800, from12800],
  [63744, from63744],
  [64000, from64000],
  [65024, from65024],
  [65280, from65280],
]);
