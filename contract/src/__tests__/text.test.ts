import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { characterCount, isPlainText, textIn, tidyLine } from "../text.ts";

it("counts a rare kanji as one character", () => {
  expect(characterCount("𠮷田")).toBe(2);
});

describe("tidying a line", () => {
  it.each([
    ["ﾊﾟﾝ屋", "パン屋"],
    ["ＡＢＣ１２３", "ABC123"],
    ["　潮凪　\n 太郎 ", "潮凪 太郎"],
  ])("turns %j into %j", (typed, tidy) => {
    expect(tidyLine(typed)).toBe(tidy);
  });

  it("changes nothing the second time", async () => {
    await fc.assert(
      fc.property(fc.string({ unit: "binary" }).map(tidyLine), (tidy) => {
        expect(tidyLine(tidy)).toBe(tidy);
      }),
    );
  });
});

describe("plain text", () => {
  it.each(["", "一行目\r\n\t二行目", "𠮷🚶"])("may be %j", (text) => {
    expect(isPlainText(text)).toBe(true);
  });

  it.each(["a\u0000", "\u001b[0m", "\ud842"])("may not be %j", (text) => {
    expect(isPlainText(text)).toBe(false);
  });
});

it.each([
  ["en", "Lighthouse", "Lighthouse"],
  ["en", "", "灯台"],
  ["en", undefined, "灯台"],
  ["ja", "Lighthouse", "灯台"],
])("shows a name in %s whose English is %j as %s", (language, nameEn, shown) => {
  expect(textIn(language, { name: "灯台", nameEn }, "name")).toBe(shown);
});
