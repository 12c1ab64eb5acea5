import * as fc from "fast-check";
import { expect, it } from "vitest";
import { announcementOf } from "../announcement.ts";

const notice = { id: "n1", title: "大会", body: "日時：土曜日\r\n\r\n場所：港", publishedAt: "2027-03-01T00:00:00Z" };

it("puts a notice's text on one line", () => {
  expect(announcementOf(notice, "ja")).toEqual({ noticeId: "n1", title: "大会", excerpt: "日時：土曜日 場所：港" });
});

it("falls back to Japanese where no English was written", () => {
  expect(announcementOf({ ...notice, titleEn: "Walking day" }, "en")).toMatchObject({
    title: "Walking day",
    excerpt: "日時：土曜日 場所：港",
  });
});

it("shortens a long text to 120 characters and an ellipsis", () => {
  expect(announcementOf({ ...notice, body: "歩".repeat(121) }, "ja").excerpt).toBe(`${"歩".repeat(120)}…`);
});

it("never cuts a character in half", async () => {
  const bodies = fc.string({ unit: fc.constantFrom("a", "歩", "𠮷"), minLength: 100, maxLength: 200, size: "max" });

  await fc.assert(
    fc.property(bodies, (body) => {
      expect(announcementOf({ ...notice, body }, "ja").excerpt.isWellFormed()).toBe(true);
    }),
  );
});
