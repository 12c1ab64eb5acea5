import { isWinning } from "@machiayumi/contract/admin/draws";
import * as fc from "fast-check";
import { expect, it } from "vitest";
import { withOutcomes } from "../outcomes.ts";

const anyPlaces = fc
  .array(fc.constantFrom("eligible", "eligible", "setAside", "excluded", null), { minLength: 1 })
  .map((standings) => standings.map((standing, index) => ({ position: index + 1, entry: standing && { standing } })));
const anyPrizeCount = fc.integer({ min: 1, max: 8 });

const winningPositions = (places, prizes) =>
  withOutcomes(places, prizes)
    .filter(isWinning)
    .map(({ position }) => position);

it("gives out every prize for as long as an entry still stands", async () => {
  await fc.assert(
    fc.property(anyPlaces, anyPrizeCount, (places, prizes) => {
      const standing = places.filter(({ entry }) => entry?.standing === "eligible");

      expect(winningPositions(places, prizes)).toHaveLength(Math.min(prizes, standing.length));
    }),
  );
});

it("never takes a prize away because somebody else withdraws", async () => {
  await fc.assert(
    fc.property(anyPlaces, anyPrizeCount, fc.nat(), (places, prizes, pick) => {
      const leaver = (pick % places.length) + 1;
      const after = places.with(leaver - 1, { position: leaver, entry: null });

      const otherWinners = winningPositions(places, prizes).filter((position) => position !== leaver);
      expect(winningPositions(after, prizes)).toEqual(expect.arrayContaining(otherWinners));
    }),
  );
});
