import { city, haversineM, MINUTE_MS, offsetPosition, SECOND_MS } from "@machiayumi/contract";
import { withGpsNoise } from "@/test/gps-noise";
import { filteredDistanceM, fixesAlong, fixesAtRest, northOfCentre } from "@/test/walks";
import { filterFixes } from "../walk-filter";

const fixAt = (northM, second, accuracyM = 8) => ({ ...northOfCentre(northM), t: second * SECOND_MS, accuracyM });
const northwards = (fromM, toM, options) => fixesAlong([northOfCentre(fromM), northOfCentre(toM)], options);
const pointsOf = (fixes) => filterFixes(null, fixes).points;
const metresOf = (fixes) => Math.round(filteredDistanceM(fixes));

describe("thinning", () => {
  test("a walker gets a point at the first fix past each 10 m", () => {
    const underWay = pointsOf(northwards(0, 200)).slice(1);

    const legs = underWay.slice(1).map((point, index) => haversineM(underWay[index], point));

    expect(Math.min(...legs)).toBeGreaterThanOrEqual(10);
    expect(Math.max(...legs)).toBeLessThan(11.3);
  });

  test("a resting phone gets a point every 30 s", () => {
    const fixes = Array.from({ length: 10 }, (_, index) => fixAt(0, index * 10));

    expect(pointsOf(fixes).map(({ t }) => t / SECOND_MS)).toEqual([0, 30, 60, 90]);
  });

  test.each([
    [50, 1],
    [50.1, 0],
    [Infinity, 0],
  ])("a fix accurate to %s m gives %s points", (accuracyM, count) => {
    expect(pointsOf([fixAt(0, 0, accuracyM)])).toHaveLength(count);
  });
});

describe("rest", () => {
  test("drift between two places 8 m apart adds no distance", () => {
    const fixes = Array.from({ length: 61 }, (_, index) => fixAt((index % 2) * 8, index * 30, 15));

    expect(metresOf(fixes)).toBe(0);
  });

  test("a rough first fix that settles adds no distance", () => {
    const settled = fixesAtRest(city.centre, { startAt: SECOND_MS, seconds: 600 });

    expect(metresOf([fixAt(40, 0, 45), ...settled])).toBe(0);
  });

  test("a slow walker is not taken for resting", () => {
    expect(metresOf(northwards(0, 500, { pace: 0.4, accuracyM: 15 }))).toBe(500);
  });

  test("turning back is not taken for resting", () => {
    const thereAndBack = fixesAlong([city.centre, northOfCentre(500), city.centre]);

    expect(metresOf(thereAndBack)).toBeGreaterThan(970);
  });
});

describe("jumps", () => {
  test("a point at 0,0 adds no distance", () => {
    const places = [
      { lat: 33, lng: 130.4 },
      { lat: 0, lng: 0 },
      { lat: 33.001, lng: 130.4 },
    ];

    expect(metresOf(places.map((place, index) => ({ ...place, t: index * 45_000, accuracyM: 8 })))).toBe(111);
  });

  test("a wrong first fix does not hold up the walk after it", () => {
    const waiting = fixesAtRest(city.centre, { startAt: SECOND_MS, seconds: 30 });

    expect(metresOf([fixAt(9000, 0), ...waiting, ...northwards(0, 300, { startAt: 32_000 })])).toBe(300);
  });

  test("a bus ride between two walks is left out", () => {
    const ride = northwards(200, 3200, { startAt: 160_000, pace: 12 });
    const metres = metresOf([...northwards(0, 200), ...ride, ...northwards(3200, 3400, { startAt: 410_000 })]);

    expect(Math.abs(metres - 400)).toBeLessThan(30);
  });

  test("a jogger is not taken for a bus", () => {
    expect(metresOf(northwards(0, 1000, { pace: 4 }))).toBe(1000);
  });
});

describe("gaps", () => {
  const withGap = (gapMs) => [...northwards(0, 100), ...northwards(300, 400, { startAt: 80_000 + gapMs })];

  test("five minutes without a fix are bridged by a straight line", () => {
    expect(metresOf(withGap(5 * MINUTE_MS))).toBe(400);
  });

  test("a longer gap adds no distance", () => {
    expect(metresOf(withGap(6 * MINUTE_MS))).toBe(200);
  });

  test("a longer gap breaks the path in two", () => {
    expect(pointsOf(withGap(6 * MINUTE_MS)).at(-1).stretch).toBe(1);
  });
});

describe("with 5 m of slowly wandering noise", () => {
  const SEEDS = Array.from({ length: 20 }, (_, seed) => seed);
  const worstErrorM = (fixes, trueM) =>
    Math.max(...SEEDS.map((seed) => Math.abs(metresOf(withGpsNoise(fixes, seed)) - trueM)));

  test("30 minutes on a bench add under 20 m", () => {
    expect(worstErrorM(fixesAtRest(city.centre, { seconds: 1800 }), 0)).toBeLessThan(20);
  });

  test("a straight kilometre reads within 5%", () => {
    expect(worstErrorM(northwards(0, 1000), 1000)).toBeLessThan(50);
  });

  test("a kilometre round a block reads within 5%", () => {
    const corners = [{}, { northM: 250 }, { northM: 250, eastM: 250 }, { eastM: 250 }, {}];

    expect(worstErrorM(fixesAlong(corners.map((corner) => offsetPosition(city.centre, corner))), 1000)).toBeLessThan(
      50,
    );
  });
});
