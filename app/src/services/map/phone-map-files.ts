import tiles from "@machiayumi/city/map.pmtiles";
import { MAP_FONT } from "@machiayumi/contract/map/font";
import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { createQueue } from "@/utils/one-at-a-time";
import { GLYPH_ASSETS } from "./glyph-assets";

const RANGE_SIZE = 256;
const RANGE_STARTS = Array.from({ length: 256 }, (_, index) => index * RANGE_SIZE);

export interface MapFiles {
  tilesUrl: string;
  glyphsUrl: string;
}

async function unpack(bundled: number): Promise<string> {
  // The shared Asset remembers its copy in the cache even after the cache has been emptied, so a new one is made.
  const { name, type, hash, uri } = Asset.fromModule(bundled);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  if (!localUri) throw new Error(`${name}.${type} could not be unpacked.`);
  return localUri;
}

/** One missing range stops a whole tile from being drawn, so the ranges that the app does not bundle are empty files. */
async function unpackGlyphs(): Promise<string> {
  const version = [...GLYPH_ASSETS.values()].map((asset) => Asset.fromModule(asset).hash?.slice(0, 4)).join("");
  const glyphs = new Directory(Paths.cache, `map-glyphs-${version}`);
  const font = new Directory(glyphs, MAP_FONT);
  if (font.exists && font.list().length === RANGE_STARTS.length) return glyphs.uri;

  // The folder gets its name last, so a launch that is killed half-way leaves no half-written file in use.
  if (glyphs.exists) glyphs.delete();
  const unfinished = new Directory(glyphs, "unfinished");
  unfinished.create({ intermediates: true });
  for (const start of RANGE_STARTS) {
    const file = new File(unfinished, `${start}-${start + RANGE_SIZE - 1}.pbf`);
    const bundled = GLYPH_ASSETS.get(start);
    if (bundled === undefined) file.create();
    else await new File(await unpack(bundled)).copy(file);
  }
  unfinished.rename(MAP_FONT);
  return glyphs.uri;
}

const enqueue = createQueue();

/** MapLibre Native cannot read part of a bundled asset on Android, so it is given plain files. */
export function unpackMapFiles(): Promise<MapFiles> {
  return enqueue(async () => ({ tilesUrl: await unpack(tiles), glyphsUrl: await unpackGlyphs() }));
}
