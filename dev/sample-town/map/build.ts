import { writeFile } from "node:fs/promises";
import { packArchive } from "./archive.ts";
import { layersOf } from "./layers.ts";
import { cutIntoTiles } from "./tiles.ts";
import { growTown } from "./town.ts";

const town = growTown();
const layers = layersOf(town);
const archive = packArchive(cutIntoTiles(layers), Object.keys(layers));

await writeFile(new URL("../../../city/map.pmtiles", import.meta.url), archive);
console.log(`Wrote city/map.pmtiles: ${town.buildings.length} buildings, ${Math.round(archive.length / 1024)} KB.`);
