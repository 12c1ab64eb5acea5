import * as fc from "fast-check";
import { expect, it } from "vitest";
import { createBoard, standingsFor } from "../standings.ts";

const contender = (walkerId, steps) => (steps > 0 ? { walkerId, nickname: walkerId, steps } : undefined);

function boardOf(otherTotals, callerSteps) {
  const sorted = [...otherTotals.map((steps, index) => contender(`w${index}`, steps)), contender("me", callerSteps)]
    .filter(Boolean)
    .sort((a, b) => b.steps - a.steps);
  const scores = Int32Array.from(sorted, ({ steps }) => steps);
  return createBoard(scores, sorted.slice(0, 101));
}

const otherTotals = (maxLength) => fc.array(fc.nat(60), { maxLength, size: "max" });

/** The caller's standings on a board from before they walked on or opted out, and on one from after. */
const beforeAndAfter = (maxOthers) =>
  fc.tuple(otherTotals(maxOthers), fc.nat(60), fc.option(fc.nat(20))).map(([others, before, walked]) => {
    const after = walked === null ? 0 : before + walked;
    return [before, after].map((steps) => standingsFor(boardOf(others, steps), "me", contender("me", after)));
  });

it("places the caller on an old board exactly as on a new one", async () => {
  await fc.assert(
    fc.property(beforeAndAfter(250), ([onOld, onNew]) => {
      expect(onOld).toMatchObject({ entries: onNew.entries, stepsToNextRank: onNew.stepsToNextRank });
    }),
    { numRuns: 300 },
  );
});

it("counts the walkers exactly when the list shows them all", async () => {
  await fc.assert(
    fc.property(beforeAndAfter(99), ([onOld]) => {
      expect(onOld.walkerCount).toBe(onOld.entries.length);
    }),
  );
});

it("never counts fewer walkers than a newcomer's rank", () => {
  const board = boardOf(Array(150).fill(500), 0);

  expect(standingsFor(board, "me", contender("me", 1)).walkerCount).toBe(151);
});
