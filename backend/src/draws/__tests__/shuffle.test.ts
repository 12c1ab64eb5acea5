import * as fc from "fast-check";
import { expect, it } from "vitest";
import { shuffled } from "../shuffle.ts";

it("keeps every entry exactly once", async () => {
  await fc.assert(
    fc.property(fc.uniqueArray(fc.uuid()), (ids) => {
      expect(shuffled(ids).toSorted()).toEqual(ids.toSorted());
    }),
  );
});

it("gives each of the 24 orders of four entries for exactly one of the 24 possible runs of chance", () => {
  const runs = [0, 1].flatMap((b) => [0, 1, 2].flatMap((c) => [0, 1, 2, 3].map((d) => [0, b, c, d])));

  const orders = runs.map((run) => shuffled(["a", "b", "c", "d"], (limit) => run[limit - 1]).join(""));

  expect(new Set(orders).size).toBe(24);
});

it("gives another order each time", () => {
  const ids = Array.from({ length: 30 }, (_, index) => String(index));

  expect(shuffled(ids)).not.toEqual(shuffled(ids));
});
