import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { traitsOf } from "../spots/likeness.ts";
import { matchRows } from "../spots/match-rows.ts";
import { recogniseList } from "../spots/recognise-list.ts";

const source = { fileName: "list.csv", category: "facility", headerHash: "" };
const entriesOf = (listings) => listings.map((listing) => ({ listing }));
const traits = (listings) => traitsOf(entriesOf(listings));

/** `key` says which real place a listing is, and is never compared. Places are 1 km apart. */
const place = (key) => ({ key, rowId: String(key + 1), name: `第${key}会館`, lat: 33 + key / 100, lng: 130.4 });

const CHANGES = {
  kept: (listing) => [listing],
  renamed: (listing) => [{ ...listing, name: `ホール${listing.key}号` }],
  moved: (listing) => [{ ...listing, lng: 130.5 }],
  removed: () => [],
  joinedByAnother: (listing) => [listing, place(listing.key + 100)],
};
const NUMBERINGS = {
  kept: (listing) => listing,
  renumbered: (listing, index) => ({ ...listing, rowId: String(index + 1) }),
  blank: (listing) => ({ ...listing, rowId: "" }),
};

/** A list and a shuffled newer copy, in which at least half of the rows are as they were. */
const copies = fc.array(fc.constantFrom(...Object.values(CHANGES)), { minLength: 1 }).chain((changes) => {
  const earlier = Array.from({ length: changes.length * 2 }, (_, key) => place(key));
  const changed = earlier.flatMap((listing, index) => (changes[index] ?? CHANGES.kept)(listing));
  return fc
    .tuple(fc.shuffledSubarray(changed, { minLength: changed.length }), fc.constantFrom(...Object.values(NUMBERINGS)))
    .map(([shuffled, numbering]) => ({ earlier, later: shuffled.map(numbering) }));
});

function matchedKeys(earlier, later) {
  const matches = matchRows(traits(earlier), traits(later));
  return later.map((_, index) => earlier[matches.get(index)]?.key);
}

describe("however a list is reordered, added to, renumbered, renamed and moved", () => {
  it("each row finds its own spot, and a new row finds none", async () => {
    await fc.assert(
      fc.property(copies, ({ earlier, later }) => {
        expect(matchedKeys(earlier, later)).toEqual(later.map(({ key }) => earlier[key]?.key));
      }),
      { numRuns: 1000 },
    );
  });

  it("the list is known under a new file name, beside another list with its ids and that name", async () => {
    await fc.assert(
      fc.property(copies, ({ earlier, later }) => {
        const other = earlier.map((listing) => ({ ...listing, name: `${listing.key}号墳`, lng: 130.401 }));
        const lists = [
          { ...source, id: 1, fileName: "new.csv", entries: entriesOf(other) },
          { ...source, id: 2, entries: entriesOf(earlier) },
        ];
        expect(recogniseList(lists, { ...source, fileName: "new.csv" }, traits(later)).id).toBe(2);
      }),
      { numRuns: 1000 },
    );
  });
});

describe("a long list without ids", () => {
  it("is known by its names when every position has been corrected", () => {
    const earlier = Array.from({ length: 10 }, (_, key) => NUMBERINGS.blank(place(key)));
    const list = { ...source, entries: entriesOf(earlier) };
    expect(recogniseList([list], source, traits(earlier.flatMap(CHANGES.moved)))).toBe(list);
  });
});

describe("rows that share a name", () => {
  const toilets = [0, 1, 2].map((key) => ({ ...place(key), name: "トイレ", lng: 130.412349 }));

  it("are told apart by their ids when they move", () => {
    const moved = toilets.map((listing) => ({ ...listing, lng: 130.45 })).toReversed();
    expect(matchedKeys(toilets, moved)).toEqual([2, 1, 0]);
  });

  it("are told apart by nearness when a copy has no ids and fewer decimals", () => {
    const rounded = toilets.map((listing) => ({ ...listing, rowId: "", lng: 130.412 })).toReversed();
    expect(matchedKeys(toilets, rounded)).toEqual([2, 1, 0]);
  });

  it("are told apart by their descriptions when they share a position too and are renumbered", () => {
    const statues = ["平安", "鎌倉"].map((description, key) => ({ ...place(key), name: "仏像", lat: 33, description }));
    expect(matchedKeys(statues, statues.toReversed().map(NUMBERINGS.renumbered))).toEqual([1, 0]);
  });
});
