import { areNamedAlike, areNearby, gridCell, traitsOf, type Traits } from "./likeness.ts";
import type { ListSource, StoredList } from "./list-store.ts";

/** About ten metres, so that a copy with fewer decimals is still known. */
const ROUGH_DECIMALS = 4;
/** Lists this long do not share half of their names by chance, wherever they put them. */
const LONG_LIST_ROWS = 10;
const NEARLY_ALL = 0.9;

function nameAndPlace(traits: Traits): string {
  return `${gridCell(traits, ROUGH_DECIMALS)} ${traits.name}`;
}

/** Makes a counter of the earlier rows that are plainly in the file. A row id alone never says so. */
function sharedRowCounter(incoming: Traits[], fileName: string) {
  const namesAndPlaces = new Set(incoming.map(nameAndPlace));
  const byName = new Map(incoming.filter((row) => row.isOnlyOfName).map((row) => [row.name, row]));
  const byIdAndPlace = new Map(incoming.map((row) => [`${row.place} ${row.id}`, row]));

  function wasMoved(earlier: Traits, list: StoredList): boolean {
    const later = byName.get(earlier.name);
    if (!later || !earlier.isOnlyOfName) return false;
    const areLongLists = Math.min(list.entries.length, incoming.length) >= LONG_LIST_ROWS;
    return areLongLists || areNearby(later, earlier) || (earlier.id !== "" && later.id === earlier.id);
  }

  function wasRenamed(earlier: Traits, list: StoredList): boolean {
    const later = byIdAndPlace.get(`${earlier.place} ${earlier.id}`);
    if (!later || earlier.id === "") return false;
    return list.fileName === fileName || areNamedAlike(later, earlier);
  }

  return (list: StoredList, earlierRows: Traits[]) =>
    earlierRows.filter((row) => namesAndPlaces.has(nameAndPlace(row)) || wasMoved(row, list) || wasRenamed(row, list))
      .length;
}

const rowsWithIds = (rows: Traits[]) => rows.filter(({ id }) => id !== "");

/** True when the file gives none of the earlier rows' ids to another place. Undefined when either has no ids. */
function keepsIds(earlierRows: Traits[], laterRows: Traits[]): boolean | undefined {
  const earlierById = new Map(rowsWithIds(earlierRows).map((row) => [row.id, row]));
  const numbered = rowsWithIds(laterRows);
  if (earlierById.size === 0 || numbered.length === 0) return undefined;
  return numbered.every((later) => {
    const earlier = earlierById.get(later.id);
    return !earlier || earlier.place === later.place || areNamedAlike(earlier, later);
  });
}

function addsPlaces(earlierRows: Traits[], laterRows: Traits[]): boolean {
  const names = new Set(earlierRows.map(({ name }) => name));
  const places = new Set(earlierRows.map(({ place }) => place));
  return laterRows.some(({ name, place }) => !names.has(name) && !places.has(place));
}

interface Overlap {
  shared: number;
  listLength: number;
  fileLength: number;
  hasSameCategory: boolean;
  hasSameColumns: boolean;
  /** By its row ids or, when there are none, by its file name. */
  continuesList: boolean;
  hasNewPlaces: boolean;
}

/** Different lists, such as facilities and shelters, have many places in common, so sharing some is not enough. */
function isCopy(overlap: Overlap): boolean {
  const { shared, listLength, fileLength, hasSameCategory, hasSameColumns, continuesList, hasNewPlaces } = overlap;
  const longer = Math.max(listLength, fileLength);
  if (!hasSameCategory && !continuesList) return shared >= longer * NEARLY_ALL;
  if (shared > longer / 2) return true;
  if (!hasSameCategory || !hasSameColumns) return false;

  const hasGrown = shared >= listLength * NEARLY_ALL;
  const isExtract = continuesList && shared >= Math.min(listLength, fileLength) / 2;
  const isHalfRevised = !hasNewPlaces && shared >= longer / 2;
  return hasGrown || isExtract || isHalfRevised;
}

/** The earlier list that a file is a newer copy of, judged by the places that they share. */
export function recogniseList(lists: StoredList[], source: ListSource, incoming: Traits[]): StoredList | undefined {
  const countShared = sharedRowCounter(incoming, source.fileName);
  const candidates = lists.flatMap((list) => {
    const earlierRows = traitsOf(list.entries);
    const overlap: Overlap = {
      shared: countShared(list, earlierRows),
      listLength: earlierRows.length,
      fileLength: incoming.length,
      hasSameCategory: list.category === source.category,
      hasSameColumns: list.headerHash === source.headerHash,
      continuesList: keepsIds(earlierRows, incoming) ?? list.fileName === source.fileName,
      hasNewPlaces: addsPlaces(earlierRows, incoming),
    };
    if (overlap.shared === 0 || !isCopy(overlap)) return [];
    const share = overlap.shared / Math.max(overlap.listLength, overlap.fileLength);
    return [{ list, share, isSameKind: overlap.hasSameCategory && overlap.hasSameColumns }];
  });
  return candidates.sort((a, b) => b.share - a.share || Number(b.isSameKind) - Number(a.isSameKind))[0]?.list;
}
