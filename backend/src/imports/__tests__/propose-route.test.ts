import { pathLengthM, ROUTE_MAX_POINTS } from "@machiayumi/contract";
import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { joinLines } from "../lines/join-lines.ts";
import { proposeRoute } from "../lines/propose-route.ts";
import { refusalFrom } from "./files.ts";

const line = (latitudes, name = "") => ({ name, points: latitudes.map((lat) => ({ lat, lng: 130.43 })) });

describe("joining lines", () => {
  it("restores a path from its pieces, in any order and direction", async () => {
    const pieces = [0, 1, 2, 3, 4].map((step) => [33 + step * 0.009, 33 + (step + 1) * 0.009]);
    const directions = fc.array(fc.boolean(), { minLength: 5 });
    await fc.assert(
      fc.property(fc.shuffledSubarray(pieces, { minLength: 5 }), directions, (shuffled, backwards) => {
        const lines = shuffled.map((piece, index) => line(backwards[index] ? piece.toReversed() : piece));
        expect(Math.round(pathLengthM(joinLines(lines, [1, 2, 3, 4, 5])))).toBe(5004);
      }),
    );
  });

  it("never bridges a gap", async () => {
    const lines = [line([33.01, 33.02]), line([33.0202, 33.03])];
    expect(await refusalFrom(() => joinLines(lines, [1, 2]))).toEqual({ reason: "lines_apart", at: 2 });
  });

  it("refuses a line that the file does not have", async () => {
    expect(await refusalFrom(() => joinLines([line([33, 34])], [2]))).toEqual({
      reason: "unknown_line",
      at: 2,
      limit: 1,
    });
  });

  it("refuses more points than a route may have", async () => {
    const lines = [line(Array(ROUTE_MAX_POINTS + 1).fill(33))];
    expect(await refusalFrom(() => joinLines(lines, [1]))).toMatchObject({ reason: "route_too_detailed" });
  });
});

describe("a proposed route", () => {
  const propose = (title, names, numbers) =>
    proposeRoute({ title, lines: names.map((name) => line([33.02, 33.029], name)) }, numbers, "散歩.gpx");

  it("has the length and time of the chosen line alone", () => {
    expect(propose("", ["", ""], [2])).toMatchObject({ lengthM: 1001, estMinutes: 15 });
  });

  it.each([
    ["港めぐり", ["ライン1"], "港めぐり"],
    ["", ["海沿い"], "海沿い"],
    ["", [""], "散歩"],
    ["港めぐり", ["海沿い", "山手"], "港めぐり 海沿い"],
    ["", ["記録", "記録"], "記録 (1)"],
  ])('from a file titled "%s" with the lines %j is called %s', (title, names, name) => {
    expect(propose(title, names, [1]).name).toBe(name);
  });

  it("splits a name that is given in both languages", () => {
    expect(propose("港めぐり／Harbour Walk", [""], [1])).toMatchObject({ name: "港めぐり", nameEn: "Harbour Walk" });
  });
});
