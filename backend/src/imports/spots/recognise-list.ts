import { areNamedAlike, areNearby, gridCell, traitsOf, type Traits } from "./likeness.ts";
import type { ListSource, StoredList } from "./list-store.ts";

/** About ten metres, so that a copy with fewer decimals is still known. */
const ROUGH_DECIMALS = 4;

function nameAndPlace(traits: Traits): string {
  return `${gridCell(traits, ROUGH_DECIMALS)} ${traits.name}`;
}

/** Makes the test of whether an earlier row is plainly in the file. A row id alone never says so. */
function presenceIn(incoming: Traits[]) {
  const namesAndPlaces = new Set(incoming.map(nameAndPlace));
  const byName = new Map(incoming.filter((row) => row.isOnlyOfName).map((row) => [row.name, row]));
  const byIdAndPlace = new Map(incoming.map((row) => [`${row.place} ${row.id}`, row]));

  return (earlier: Traits, hasSameFileName: boolean): boolean => {
    if (namesAndPlaces.has(nameAndPlace(earlier))) return true;
    const hasId = earlier.id !== "";

    const moved = earlier.isOnlyOfName ? byName.get(earlier.name) : undefined;
    if (moved && ((hasId && moved.id === earlier.id) || areNearby(moved, earlier))) return true;

    const renamed = byIdAndPlace.get(`${earlier.place} ${earlier.id}`);
    return hasId && renamed !== undefined && (hasSameFileName || areNamedAlike(renamed, earlier));
  };
}

/**
 * The earlier list that a file is a newer copy of, judged by the places that they share. With the same columns and
 * category, half of the shorter is enough. Otherwise it takes most of the longer, because lists of different things,
 * such as facilities and shelters, have many places in common.
 */
export function recogniseList(lists: StoredList[], source: ListSource, incoming: Traits[]): StoredList | undefined {
  const isPresent = presenceIn(incoming);
  const candidates = lists.flatMap((list) => {
    const earlier = traitsOf(list.entries);
    const shared = earlier.filter((row) => isPresent(row, list.fileName === source.fileName)).length;
    const shorter = Math.min(earlier.length, incoming.length);
    const longer = Math.max(earlier.length, incoming.length);
    const isSameKind = list.category === source.category && list.headerHash === source.headerHash;
    const sharesEnough = isSameKind ? shared >= shorter / 2 : shared > longer / 2;
    return shared > 0 && sharesEnough ? [{ list, isSameKind, share: shared / longer }] : [];
  });
  return candidates.sort((a, b) => b.share - a.share || Number(b.isSameKind) - Number(a.isSameKind))[0]?.list;
}
