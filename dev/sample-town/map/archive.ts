// The pmtiles package only reads. The format: https://github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md
import { gzipSync } from "node:zlib";
import { city } from "@machiayumi/contract";
import { PbfWriter } from "pbf";
import { Compression, TileType } from "pmtiles";
import { COVERAGE, MAX_ZOOM, MIN_ZOOM, type Tile } from "./tiles.ts";

const HEADER_BYTES = 127;
const FORMAT_VERSION = 3;
const TILES_ARE_IN_ORDER = 1;
const OPENING_ZOOM = 14;

function uint64(value: number): Buffer {
  const bytes = Buffer.alloc(8);
  bytes.writeBigUInt64LE(BigInt(value));
  return bytes;
}

function degrees(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeInt32LE(Math.round(value * 1e7));
  return bytes;
}

/** A town's tiles are few enough for the root directory alone. */
function directoryOf(tiles: Tile[]): Uint8Array {
  const idSteps = tiles.map(({ id }, index) => id - (tiles[index - 1]?.id ?? 0));
  const runLengths = tiles.map(() => 1);
  const lengths = tiles.map(({ bytes }) => bytes.length);
  // An offset is stored plus one, and zero means "straight after the tile before".
  const offsets = tiles.map((_, index) => (index === 0 ? 1 : 0));

  const writer = new PbfWriter();
  for (const value of [tiles.length, ...idSteps, ...runLengths, ...lengths, ...offsets]) writer.writeVarint(value);
  return writer.finish();
}

export function packArchive(tiles: Tile[], layerNames: string[]): Buffer {
  const packed = tiles.map(({ id, bytes }) => ({ id, bytes: gzipSync(bytes) })).sort((a, b) => a.id - b.id);
  const description = { attribution: city.mapAttribution, vector_layers: layerNames.map((id) => ({ id, fields: {} })) };

  const directory = gzipSync(directoryOf(packed));
  const metadata = gzipSync(JSON.stringify(description));
  const leafDirectories = Buffer.alloc(0);
  const tileData = Buffer.concat(packed.map(({ bytes }) => bytes));
  const sections = [directory, metadata, leafDirectories, tileData];
  const offsetOf = (index: number) => HEADER_BYTES + Buffer.concat(sections.slice(0, index)).length;

  return Buffer.concat([
    Buffer.from("PMTiles"),
    Buffer.of(FORMAT_VERSION),
    ...sections.flatMap((section, index) => [uint64(offsetOf(index)), uint64(section.length)]),
    // Tiles addressed, directory entries and tiles stored: all equal, since no tile is shared.
    ...[packed.length, packed.length, packed.length].map(uint64),
    Buffer.of(TILES_ARE_IN_ORDER, Compression.Gzip, Compression.Gzip, TileType.Mvt, MIN_ZOOM, MAX_ZOOM),
    ...[COVERAGE.west, COVERAGE.south, COVERAGE.east, COVERAGE.north].map(degrees),
    Buffer.of(OPENING_ZOOM),
    ...[city.centre.lng, city.centre.lat].map(degrees),
    ...sections,
  ]);
}
