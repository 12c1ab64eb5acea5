import { ADMIN_PROBLEM_STATUS } from "@machiayumi/contract/admin/problems";
import { expect, it } from "vitest";
import { ja } from "../locales/ja";

it("explains every refusal of the back office", () => {
  expect(Object.keys(ja.problems)).toEqual(expect.arrayContaining(Object.keys(ADMIN_PROBLEM_STATUS)));
});
