import * as fc from "fast-check";
import { expect, it } from "vitest";
import { copiedPosition, typedNumber } from "../typed-number";

it.each([
  ["１０，０００", 10_000],
  [" ３３．０２５ ", 33.025],
  ["１０、０００", 10_000],
  ["３３。０２５", 33.025],
  ["0", 0],
  ["", undefined],
  ["1,5", NaN],
  ["一万", NaN],
])("reads %j as %s", (typed, number) => {
  expect(typedNumber(typed)).toBe(number);
});

it("reads back any whole number that is written with separators", async () => {
  await fc.assert(
    fc.property(fc.integer(), (number) => {
      expect(typedNumber(number.toLocaleString("ja-JP"))).toBe(number);
    }),
  );
});

it.each([
  "33.025, 130.435",
  "３３．０２５，１３０．４３５",
  "33.025、130.435",
  "(33.025, 130.435)",
  "33.025\t130.435\r\n",
  "緯度: 33.025 経度: 130.435",
  "130.435,33.025",
])("reads the position in %j", (copied) => {
  expect(copiedPosition(copied)).toEqual({ lat: 33.025, lng: 130.435 });
});

it.each(["33.025", "33度1分30.0秒 130度26分6.0秒", "33.025, 130.435, 12.5"])(
  "guesses no position from %j",
  (copied) => {
    expect(copiedPosition(copied)).toBeUndefined();
  },
);
