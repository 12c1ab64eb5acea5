import { ADMIN_PROBLEM_STATUS } from "@machiayumi/contract/admin/problems";
import { expect, it } from "vitest";
import { en } from "../locales/en";
import { ja } from "../locales/ja";

function placeholdersIn(texts) {
  if (typeof texts === "string") return new Set(texts.match(/{{\w+/g));
  return Object.fromEntries(Object.entries(texts).map(([key, value]) => [key, placeholdersIn(value)]));
}

it("explains every refusal of the back office", () => {
  expect(Object.keys(ja.problems)).toEqual(expect.arrayContaining(Object.keys(ADMIN_PROBLEM_STATUS)));
});

it("fills the same placeholders in Japanese and in English", () => {
  expect(placeholdersIn(en)).toEqual(placeholdersIn(ja));
});
