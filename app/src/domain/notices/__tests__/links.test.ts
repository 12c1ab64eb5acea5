import * as fc from "fast-check";
import { linksIn, splitAtLinks } from "../links";

test.each([
  ["詳しくはhttps://example.com/walkをご覧ください。", "https://example.com/walk"],
  ["案内（https://example.com/a?b=1&c=2）。", "https://example.com/a?b=1&c=2"],
  ["「http://example.com/」、または窓口へ", "http://example.com/"],
  ["https://example.com/%E6%AD%A9\u3000まで", "https://example.com/%E6%AD%A9"],
  ["See https://example.com/a.html#map.", "https://example.com/a.html#map"],
  ["(see https://example.com/walk), then book", "https://example.com/walk"],
  ["https://example.com/walk(外部サイト)", "https://example.com/walk"],
  ["https://example.com/form_(2).pdf", "https://example.com/form_(2).pdf"],
  ['<a href="https://example.com">', "https://example.com"],
  ["Https://example.com/Walk", "https://example.com/Walk"],
])("finds the address in %s", (text, url) => {
  expect(linksIn(text)).toEqual([url]);
});

test.each(["javascript:alert(1)", "tel:0120", "intent://scan", "file:///a", "machiayumi://privacy", "https://"])(
  "makes no link of %s",
  (text) => {
    expect(linksIn(text)).toEqual([]);
  },
);

test("lists a repeated address once", () => {
  expect(linksIn("https://a.example https://b.example https://a.example")).toEqual([
    "https://a.example",
    "https://b.example",
  ]);
});

const texts = fc.string({ unit: fc.constantFrom("https://", "tel:", "a", ".", "/", "(", ")", " ", "\n", "。", "𠮷") });

test("loses no text", async () => {
  await fc.assert(
    fc.property(texts, (whole) => {
      const pieces = splitAtLinks(whole).map(({ text }) => text);
      expect(pieces.join("")).toBe(whole);
    }),
  );
});
