import { selectContent } from "../../content/queries.ts";
import { saveContent } from "../../content/store.ts";
import { importSpots } from "../spots/import-spots.ts";
import { readSpotList } from "../spots/read-spot-list.ts";
import { textFile } from "./files.ts";

export const HALL = "1,市役所,33.01,130.41,";
export const LIBRARY = "2,図書館,33.02,130.42,";
export const PARK = "3,公園,33.03,130.43,";

export function spotImports(backend) {
  const spots = async () =>
    (await selectContent(backend.database, "spots").orderBy("id").execute()).map(({ item, status, version }) => ({
      ...item,
      status,
      version,
    }));
  const spotNamed = async (name) => (await spots()).find((spot) => spot.name === name);

  return {
    spots,
    spotNamed,
    async importRows(lines, { fileName = "list.csv", header = "ID,名称,緯度,経度,説明,名称_英語", ...options } = {}) {
      const list = await readSpotList(textFile([header, ...lines].join("\n"), fileName));
      const actor = { editor: null, now: backend.clock.now() };
      return importSpots(backend.database, actor, list, { category: "facility", publish: true, ...options });
    },
    async edit(name, fields, status = "published") {
      const item = { ...(await spotNamed(name)), ...fields };
      await saveContent(backend.database, "spots", { item, status }, backend.clock.now());
    },
  };
}
