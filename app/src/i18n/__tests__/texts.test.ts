import { TRANSLATORS } from "..";
import { textsIn } from "../texts";

function placeholders(texts) {
  if (typeof texts === "string") return [...new Set(texts.match(/\{\{\w+/g))].sort();
  return Object.fromEntries(Object.entries(texts).map(([key, value]) => [key, placeholders(value)]));
}

test("each text takes the same values in both languages", () => {
  expect(placeholders(textsIn("en"))).toEqual(placeholders(textsIn("ja")));
});

test.each([
  ["en", 1, "1 step"],
  ["en", 1200, "1,200 steps"],
  ["ja", 1, "1歩"],
])("plurals work without Intl.PluralRules: %s, %i", (language, count, text) => {
  expect(TRANSLATORS[language].t("steps.count", { count })).toBe(text);
});

test("a walker's own text is never read as a template", () => {
  const fallback = "$t(common.back)";
  expect(TRANSLATORS.en.t("onboarding.nickname.hint", { max: 12, fallback })).toContain(fallback);
});
