import * as fc from "fast-check";
import { expect, it } from "vitest";
import { changesBetween, withoutBlankEnglish } from "../form-values";

const values = fc.dictionary(
  fc.constantFrom("name", "photoUrl", "polyline"),
  fc.oneof(fc.string(), fc.array(fc.nat())),
);

it("finds the changes that turn any form into any other", async () => {
  await fc.assert(
    fc.property(values, values, (before, after) => {
      expect({ ...before, ...changesBetween(before, after) }).toEqual({ ...after });
    }),
  );
});

it("finds no change in a copy that was saved later", async () => {
  await fc.assert(
    fc.property(values, (form) => {
      expect(changesBetween(form, { ...structuredClone(form), updatedAt: "later" })).toStrictEqual({});
    }),
  );
});

it("leaves out blank English, and keeps blank Japanese", () => {
  expect(withoutBlankEnglish({ nameEn: "Pier", description: "", descriptionEn: "" })).toStrictEqual({
    nameEn: "Pier",
    description: "",
  });
});
