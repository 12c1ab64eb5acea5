import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { MAP_FONT } from "@machiayumi/contract/map/font";
import { File, Paths } from "expo-file-system";
import { unpackMapFiles } from "../phone-map-files";

// Both libraries work on a real folder, with paths for addresses.
jest.mock("expo-file-system", () => {
  const disk = jest.requireActual("node:fs");
  class Entry {
    constructor(parent, name) {
      this.uri = name ? `${parent.uri}/${name}` : parent;
    }
    get exists() {
      return disk.existsSync(this.uri);
    }
  }
  class File extends Entry {
    create = () => disk.writeFileSync(this.uri, "", { flag: "wx" });
    async copy(target) {
      disk.copyFileSync(this.uri, target.uri, disk.constants.COPYFILE_EXCL);
    }
  }
  class Directory extends Entry {
    create = ({ intermediates }) => disk.mkdirSync(this.uri, { recursive: intermediates });
    list = () => disk.readdirSync(this.uri);
    delete = () => disk.rmSync(this.uri, { recursive: true });
    rename = (name) => disk.renameSync(this.uri, this.uri.replace(/[^/]+$/, name));
  }
  return { File, Directory, Paths: { cache: {} } };
});

jest.mock("expo-asset", () => {
  class Asset {
    static shared = new Asset();
    static fromModule = () => Asset.shared;
    hash = "0123456789abcdef";
    // Like the real one, it unpacks only once.
    async downloadAsync() {
      if (this.localUri) return this;
      this.localUri = `${jest.requireMock("expo-file-system").Paths.cache.uri}/asset`;
      jest.requireActual("node:fs").writeFileSync(this.localUri, "bundled");
      return this;
    }
  }
  return { Asset };
});

beforeEach(() => {
  Paths.cache.uri = fs.mkdtempSync(path.join(os.tmpdir(), "map-files-"));
});
afterEach(() => fs.rmSync(Paths.cache.uri, { recursive: true }));

const rangesIn = ({ glyphsUrl }) => fs.readdirSync(path.join(glyphsUrl, MAP_FONT));
const fileOf = ({ glyphsUrl }, range) => path.join(glyphsUrl, MAP_FONT, range);

test("every one of the 256 glyph ranges has a file", async () => {
  const ranges = rangesIn(await unpackMapFiles());
  expect(ranges).toHaveLength(256);
  expect(ranges).toEqual(expect.arrayContaining(["0-255.pbf", "19968-20223.pbf", "65280-65535.pbf"]));
});

test("the ranges that hold glyphs are those in the assets folder", async () => {
  const files = await unpackMapFiles();
  const filled = rangesIn(files).filter((range) => fs.statSync(fileOf(files, range)).size > 0);
  expect(filled).toEqual(fs.readdirSync(path.join(__dirname, "../../../assets/map/glyphs")));
});

test("a second map copies nothing", async () => {
  await unpackMapFiles();
  const copy = jest.spyOn(File.prototype, "copy");
  await unpackMapFiles();
  expect(copy).not.toHaveBeenCalled();
});

test("two maps that open together get the same files", async () => {
  const [first, second] = await Promise.all([unpackMapFiles(), unpackMapFiles()]);
  expect(second).toEqual(first);
});

test("the tiles come back after the cache has been emptied", async () => {
  fs.rmSync((await unpackMapFiles()).tilesUrl);
  expect(fs.existsSync((await unpackMapFiles()).tilesUrl)).toBe(true);
});

test("a glyph file that the system has thrown away comes back", async () => {
  fs.rmSync(fileOf(await unpackMapFiles(), "512-767.pbf"));
  expect(rangesIn(await unpackMapFiles())).toHaveLength(256);
});

test("unpacking that failed half-way is finished by the next try", async () => {
  jest.spyOn(File.prototype, "copy").mockRejectedValueOnce(new Error("The disk is full."));
  await expect(unpackMapFiles()).rejects.toThrow("The disk is full.");
  expect(rangesIn(await unpackMapFiles())).toHaveLength(256);
});
