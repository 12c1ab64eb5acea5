import { areNamedAlike, areNearby, gridCell, type Traits } from "./likeness.ts";

interface Rule {
  /** Rows with equal keys are candidates for each other. A row with an empty key is none. */
  key: (row: Traits) => string;
  /** Several candidates pair off in order. Otherwise a pair is made only when each is the other's sole candidate. */
  inOrder?: boolean;
  accepts?: (earlier: Traits, later: Traits) => boolean;
}

const SURE_RULES: Rule[] = [
  { key: ({ place, name, id, description }) => `${place}\n${name}\n${id}\n${description}`, inOrder: true },
  { key: ({ place, name, description }) => `${place}\n${name}\n${description}`, inOrder: true },
  { key: ({ place, name, id }) => `${place}\n${name}\n${id}`, inOrder: true },
  { key: ({ place, name }) => `${place}\n${name}`, inOrder: true },
  { key: ({ name, isOnlyOfName }) => (isOnlyOfName ? name : "") },
];

/** Rows of one name find their nearest namesake in ever larger cells: 10 m, 100 m, 1 km. */
const NAMESAKE_DECIMALS = [4, 3, 2];

function likelyRules(mayBeSame: (earlier: Traits, later: Traits) => boolean): Rule[] {
  const accepts = (earlier: Traits, later: Traits) => mayBeSame(earlier, later) && areNearby(earlier, later);
  return [
    { key: ({ place, description }) => `${place}\n${description}`, accepts: mayBeSame },
    { key: ({ place }) => place, accepts: mayBeSame },
    ...NAMESAKE_DECIMALS.map((decimals): Rule => ({
      key: (row) => `${gridCell(row, decimals)}\n${row.name}`,
      accepts,
    })),
    { key: ({ name }) => name, accepts },
  ];
}

function rulesForKeptIds(earlierRows: Traits[], laterRows: Traits[]): Rule[] {
  const earlierIds = new Set(earlierRows.map(({ id }) => id)).add("");
  const laterIds = new Set(laterRows.map(({ id }) => id)).add("");
  return [
    { key: ({ id, place }) => id && `${id}\n${place}` },
    { key: ({ id, name }) => id && `${id}\n${name}` },
    // A retired id beside a fresh one is a shop that closed and another that opened.
    ...likelyRules((earlier, later) => laterIds.has(earlier.id) || earlierIds.has(later.id)),
    { key: ({ id }) => id, accepts: (earlier, later) => areNearby(earlier, later) || areNamedAlike(earlier, later) },
  ];
}

/** For each row of a list's newer copy, the index of the earlier row that is the same spot. Surest signs go first. */
export function matchRows(earlierRows: Traits[], laterRows: Traits[]): Map<number, number> {
  const pairs: { earlier: Traits; later: Traits }[] = [];
  const earlierLeft = new Set(earlierRows);
  const laterLeft = new Set(laterRows);

  function apply({ key, inOrder = false, accepts = () => true }: Rule): void {
    const earlierGroups = Map.groupBy(earlierLeft, key);
    for (const [value, laterGroup] of Map.groupBy(laterLeft, key)) {
      const earlierGroup = earlierGroups.get(value);
      if (value === "" || !earlierGroup) continue;
      if (!inOrder && (earlierGroup.length > 1 || laterGroup.length > 1)) continue;

      for (const [index, later] of laterGroup.entries()) {
        const earlier = earlierGroup[index];
        if (!earlier || !accepts(earlier, later)) continue;
        pairs.push({ earlier, later });
        earlierLeft.delete(earlier);
        laterLeft.delete(later);
      }
    }
  }

  SURE_RULES.forEach(apply);
  // In many lists the id is only the row's number, which the sure pairs give away.
  const wasRenumbered = pairs.some(({ earlier, later }) => earlier.id && later.id && earlier.id !== later.id);
  const remainingRules = wasRenumbered ? likelyRules(() => true) : rulesForKeptIds(earlierRows, laterRows);
  remainingRules.forEach(apply);

  return new Map(pairs.map(({ earlier, later }) => [later.index, earlier.index]));
}
