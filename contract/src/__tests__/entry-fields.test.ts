import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { ENTRY_FIELD_ERRORS, entryFieldSchema, KNOWN_ENTRY_FIELDS, readEntryFields } from "../entry-fields.ts";

const read = (field, typed) => entryFieldSchema(field).safeParse(typed);
const errorsOf = (field, typed) => read(field, typed).error?.issues.map(({ message }) => message) ?? [];

const anyField = fc.constantFrom(...KNOWN_ENTRY_FIELDS, "好きな道");
const anyTyping = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.string({ unit: fc.constantFrom(..."09０〒ー−- \u3000あがｶﾞ゛山aＡ@.") }),
);

/** The digits in any mix of widths, with any hyphen or space between them. */
const messily = (digits) =>
  fc
    .tuple(
      ...Array.from(digits, (digit) =>
        fc.tuple(fc.constantFrom(digit, "０１２３４５６７８９"[digit]), fc.constantFrom("", ..." \u3000-‐–—―−－ーｰ")),
      ),
    )
    .map((parts) => parts.flat().join(""));

describe("an entry field", () => {
  it.each([
    ["name", "\u3000山田\u3000\u3000花子 ", "山田 花子"],
    ["name", "Ｅｍｍａ", "Emma"],
    ["kana", "やまだ\u3000はなこ", "ヤマダ ハナコ"],
    ["kana", "ﾔﾏﾀﾞ ﾊﾅｺ", "ヤマダ ハナコ"],
    ["kana", "じょ-じ・すみす", "ジョージ・スミス"],
    ["kana", "Mary-Jane O'Neil", "Mary-Jane O'Neil"],
    ["postalCode", "〒 ８３６ー０００１", "836-0001"],
    ["postalCode", "8360001", "836-0001"],
    ["address", "本町１ー２−３ センタービル\n２０１", "本町1-2-3 センタービル 201"],
    ["phone", "０９４４（１２）３４５６", "0944123456"],
    ["phone", "+81 90-1234-5678", "09012345678"],
    ["phone", "+81 (0)3 1234 5678", "0312345678"],
    ["phone", "\u202D090 1234 5678\u202C", "09012345678"],
    ["email", " Ｈａｎａｋｏ＠example。ＪＰ ", "hanako@example.jp"],
    ["email", "hana..ko.@docomo.ne.jp", "hana..ko.@docomo.ne.jp"],
    ["年齢", "６５歳", "65歳"],
  ])("stores the %s typed as %j as %j", (field, typed, stored) => {
    expect(read(field, typed).data).toBe(stored);
  });

  it.each(["\uFA10本", "𠮷田", "辻\u{E0100}"])("keeps the variant kanji of the name %s", (name) => {
    expect(read("name", name).data).toBe(name);
  });

  it.each([
    ["name", " \u3000\u200B", "required"],
    ["phone", "", "required"],
    ["name", "山\u0000田", "bad_character"],
    ["kana", "山田", "bad_kana"],
    ["postalCode", "836-001", "bad_postal_code"],
    ["phone", "090-1234-567", "bad_phone"],
    ["phone", "12-3456", "bad_phone"],
    ["email", "hanako@example", "bad_email"],
    ["email", "hanako@example,jp", "bad_email"],
  ])("refuses the %s %j as %s", (field, typed, error) => {
    expect(errorsOf(field, typed)).toEqual([error]);
  });

  it("takes 200 characters and no more", () => {
    expect([200, 201].map((length) => errorsOf("address", "𠮷".repeat(length)))).toEqual([[], ["too_long"]]);
  });

  it.each([
    ["postalCode", "8360001", "836-0001"],
    ["phone", "09012345678", "09012345678"],
  ])("gives the same %s whatever digits, hyphens and spaces are used", async (field, digits, stored) => {
    await fc.assert(fc.property(messily(digits), (typed) => void expect(read(field, typed).data).toBe(stored)));
  });

  it("is stored by the server exactly as the app showed it for review", async () => {
    await fc.assert(
      fc.property(anyField, anyTyping, (field, typed) => {
        const reviewed = read(field, typed).data;
        expect(reviewed && read(field, reviewed).data).toBe(reviewed);
      }),
      { numRuns: 2000 },
    );
  });

  it("fails only with codes that the app can put into words", async () => {
    await fc.assert(
      fc.property(anyField, anyTyping, (field, typed) => {
        expect(ENTRY_FIELD_ERRORS).toEqual(expect.arrayContaining(errorsOf(field, typed)));
      }),
    );
  });
});

describe("an entry's fields", () => {
  it("leave out whatever the campaign did not ask for", () => {
    expect(readEntryFields(["name"], { name: "花子", age: "70" })).toEqual({ fields: { name: "花子" }, errors: [] });
  });

  it("name each field that is missing, even one called like a member of every object", () => {
    expect(readEntryFields(["constructor"], {}).errors).toEqual([{ path: "fields.constructor", message: "required" }]);
  });
});
