import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { readPosition, readPositionPair } from "../spots/read-position.ts";

const position = { lat: 33.025, lng: 130.435 };

describe("a position in two cells", () => {
  it.each([
    ["decimals", "33.025", "130.435"],
    ["full-width digits", "３３．０２５", "１３０．４３５"],
    ["a decimal comma", "33,025", "130,435"],
    ["a comma left over from pasting", "33.025,", "130.435"],
    ["Excel's marks for text", "'33.025", '="130.435"'],
    ["scientific notation", "3.3025E+01", "1.30435E+02"],
    ["a spreadsheet's rounding noise", "33.025000000000006", "130.43499999999997"],
    ["hemisphere letters", "N33.025", "130.435°E"],
    ["degrees, minutes and seconds", "33°01′30″N", "130°26'06\""],
    ["Japanese degrees", "北緯33度1分30秒", "東経１３０度２６分６．０秒"],
    ["colons or dots", "33:01:30", "130.26.06.0"],
    ["decimal minutes", "33°1.5'", "130度26.1分"],
  ])("is read from %s", (_form, lat, lng) => {
    expect(readPosition(lat, lng)).toEqual({ position, swapped: false });
  });

  it.each([
    ["", "130.435", "no_position"],
    ["0", "0", "zero_position"],
    ["33.025", "0.0", "zero_position"],
    ["約33.025", "130.435", "unreadable_position"],
    ["33°61′00″", "130.435", "unreadable_position"],
    ["0x21", "130.435", "unreadable_position"],
    ["-33.025", "130.435", "outside_japan"],
    ["2915.3", "-52781.9", "outside_japan"],
    ["33.025", "33.025", "outside_japan"],
  ])('"%s", "%s" is not usable: %s', (lat, lng, cause) => {
    expect(readPosition(lat, lng)).toEqual({ cause });
  });

  it("is put right, and marked, wherever in Japan its numbers are swapped", async () => {
    const degrees = (min, max) => fc.integer({ min: min * 1e6, max: max * 1e6 }).map((millionths) => millionths / 1e6);
    await fc.assert(
      fc.property(degrees(20, 46), degrees(122, 154), (lat, lng) => {
        expect(readPosition(String(lng), String(lat))).toEqual({ position: { lat, lng }, swapped: true });
      }),
    );
  });
});

describe("a position in one cell", () => {
  it.each([
    "33.025,130.435",
    "(33.025, 130.435)",
    "130.435 33.025",
    "33.025／130.435",
    "POINT (130.435 33.025)",
    "北緯33度1分30秒 東経130度26分6秒",
    "33°01'30.0\"N 130°26'06.0\"E",
  ])("is read from %s", (cell) => {
    expect(readPositionPair(cell)).toEqual({ position, swapped: false });
  });

  it("is not usable with one number", () => {
    expect(readPositionPair("33.025")).toEqual({ cause: "unreadable_position" });
  });
});
