import * as fc from "fast-check";
import { expect, it } from "vitest";
import { typedNumber } from "../typed-number";

it.each([
  ["１０，０００", 10_000],
  [" ３３．０２５ ", 33.025],
  ["0", 0],
  ["", undefined],
  ["1,5", NaN],
  ["一万", NaN],
])("reads %j as %s", (typed, number) => {
  expect(typedNumber(typed)).toBe(number);
});

it("reads back any whole number that is written with separators", () => {
  fc.assert(
    fc.property(fc.integer(), (number) => {
      expect(typedNumber(number.toLocaleString("ja-JP"))).toBe(number);
    }),
  );
});
