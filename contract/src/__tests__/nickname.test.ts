import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { nicknameSchema, randomNickname } from "../nickname.ts";

const faultOf = (nickname) => nicknameSchema.safeParse(nickname).error?.issues[0].message;

describe("a nickname", () => {
  it.each(["歩", "あ".repeat(12), "𠮷".repeat(12), "🚶‍♀️さんぽ", "<b>O'Neil"])("may be %s", (nickname) => {
    expect(nicknameSchema.parse(nickname)).toBe(nickname);
  });

  it("is measured after it is normalised", () => {
    expect(nicknameSchema.parse(` ${"ｶﾞ".repeat(12)} `)).toBe("ガ".repeat(12));
  });

  it("may not have 13 characters", () => {
    expect(faultOf("あ".repeat(13))).toBe("nickname_too_long");
  });

  it.each([
    ["nothing", ""],
    ["a full-width space", "\u3000"],
    ["a zero-width space", "\u200b"],
    ["a Hangul filler", "\u3164"],
    ["a blank Braille cell", "\u2800"],
    ["an accent", "\u0301"],
  ])("may not be just %s", (_, nickname) => {
    expect(faultOf(nickname)).toBe("nickname_empty");
  });

  it.each([
    ["a control character", "a\u0007"],
    ["a direction override", "a\u202eb"],
  ])("may not hold %s", (_, nickname) => {
    expect(faultOf(nickname)).toBe("nickname_bad_character");
  });

  it("that the phone accepts is accepted unchanged by the server", async () => {
    const accepted = fc
      .string({ unit: "binary" })
      .map((typed) => nicknameSchema.safeParse(typed).data)
      .filter(Boolean);

    await fc.assert(
      fc.property(accepted, (nickname) => {
        expect(nicknameSchema.parse(nickname)).toBe(nickname);
      }),
    );
  });

  it("is Walker and four digits by default", () => {
    expect(randomNickname()).toMatch(/^Walker\d{4}$/);
  });
});
