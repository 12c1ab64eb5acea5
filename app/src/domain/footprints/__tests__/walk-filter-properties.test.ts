import { city, offsetPosition, pathLengthM } from "@machiayumi/contract";
import * as fc from "fast-check";
import { filteredDistanceM, fixesAlong, northOfCentre } from "@/test/walks";
import { filterFixes } from "../walk-filter";

const mostly = (usual, rare) => fc.oneof({ arbitrary: usual, weight: 9 }, { arbitrary: rare, weight: 1 });
const between = (min, max) => fc.integer({ min, max });

const aMove = fc.record({
  eastM: mostly(between(-5, 25), between(-3000, 3000)),
  northM: between(-15, 15),
  afterMs: mostly(between(0, 12_000), between(0, 600_000)),
  accuracyM: mostly(between(3, 12), between(3, 200)),
});

/** Fixes in order of time, with jumps, gaps, repeats and poor accuracy among them. */
const aTrack = fc.array(aMove, { minLength: 20, maxLength: 60 }).map((moves) => {
  let fix = { ...city.centre, t: 0 };
  return moves.map(
    (move) => (fix = { ...offsetPosition(fix, move), t: fix.t + move.afterMs, accuracyM: move.accuracyM }),
  );
});

const forAnyTrack = (check) => fc.assert(fc.property(aTrack, check));
const pointsOf = (fixes) => filterFixes(null, fixes).points;

test("the distance is the haversine sum of the stored points, stretch by stretch", () => {
  forAnyTrack((fixes) => {
    const points = pointsOf(fixes);
    const stretches = Object.values(Object.groupBy(points, ({ stretch }) => stretch));

    expect(points.at(-1).distanceM).toBeCloseTo(stretches.reduce((total, path) => total + pathLengthM(path), 0));
  });
});

test("each point is later than the one before", () => {
  forAnyTrack((fixes) => {
    const times = pointsOf(fixes).map(({ t }) => t);

    expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
  });
});

test("storing the state between two batches changes nothing", () => {
  forAnyTrack((fixes) => {
    const first = filterFixes(null, fixes.slice(0, 15));
    const second = filterFixes(JSON.parse(JSON.stringify(first.state)), fixes.slice(15));

    expect([...first.points, ...second.points]).toEqual(pointsOf(fixes));
  });
});

test("a batch that is delivered again adds nothing", () => {
  forAnyTrack((fixes) => {
    const { state } = filterFixes(null, fixes);

    expect(filterFixes(state, fixes)).toEqual({ state, points: [] });
  });
});

test("no drift within a 14 m square adds any distance", async () => {
  const aDrift = fc.array(fc.record({ eastM: between(0, 14), northM: between(0, 14) }), { minLength: 30 });
  await fc.assert(
    fc.property(aDrift, between(200, 60_000), (offsets, everyMs) => {
      const fixes = offsets.map((offset, i) => ({
        ...offsetPosition(city.centre, offset),
        t: i * everyMs,
        accuracyM: 5,
      }));

      expect(filteredDistanceM(fixes)).toBe(0);
    }),
  );
});

test("a straight walk at any pace reads its true length", async () => {
  await fc.assert(
    fc.property(between(25, 300), between(3, 15), (cmPerSecond, accuracyM) => {
      const fixes = fixesAlong([city.centre, northOfCentre(150)], { pace: cmPerSecond / 100, accuracyM });

      expect(filteredDistanceM(fixes)).toBeCloseTo(pathLengthM(fixes));
    }),
  );
});
