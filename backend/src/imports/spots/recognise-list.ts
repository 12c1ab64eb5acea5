import { areNamedAlike, areNearby, gridCell, traitsOf, type Traits } from "./likeness.ts";
import type { ListSource, StoredList } from "./list-store.ts";

/** About ten metres, so that a copy with fewer decimals is still known. */
const ROUGH_DECIMALS = 4;
/** Lists this long do not share half of their names by chance, wherever they put them. */
const LONG_LIST_ROWS = 10;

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

  return (list: StoredList) =>
    traitsOf(list.entries).filter(
      (row) => namesAndPlaces.has(nameAndPlace(row)) || wasMoved(row, list) || wasRenamed(row, list),
    ).length;
}

/**
 * The earlier list that a file is a newer copy of, judged by the places that they share. With the same columns and
 * category, half of the shorter is enough. Otherwise it takes most of the longer, because lists of different things,
 * such as facilities and shelters, have many places in common.
 */
export function recogniseList(lists: StoredList[], source: ListSource, incoming: Traits[]): StoredList | undefined {
  const countShared = sharedRowCounter(incoming, source.fileName);
  const candidates = lists.flatMap((list) => {
    const shared = countShared(list);
    const shorter = Math.min(list.entries.length, incoming.length);
    const longer = Math.max(list.entries.length, incoming.length);
    const isSameKind = list.category === source.category && list.headerHash === source.headerHash;
    const sharesEnough = isSameKind ? shared >= shorter / 2 : shared > longer / 2;
    return shared > 0 && sharesEnough ? [{ list, isSameKind, share: shared / longer }] : [];
  });
  return candidates.sort((a, b) => b.share - a.share || Number(b.isSameKind) - Number(a.isSameKind))[0]?.list;
}
