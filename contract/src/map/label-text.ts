import type { ExpressionSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { Language } from "../text.ts";

// Protomaps splits a name where its script changes: コクーンひろば arrives as コクーン and ひろば.
const japaneseName: ExpressionSpecification = [
  "to-string",
  ["coalesce", ["get", "name:ja"], ["concat", ["get", "name"], ["get", "name2"], ["get", "name3"]]],
];
const englishName: ExpressionSpecification = ["to-string", ["get", "name:en"]];

function translated(language: Language, text: Record<Language, ExpressionSpecification>): ExpressionSpecification {
  return language === "en" ? ["case", ["has", "name:en"], text.en, text.ja] : text.ja;
}

function withSuffix(name: ExpressionSpecification, suffix: string): ExpressionSpecification {
  return ["case", ["in", suffix, name], name, ["concat", name, suffix]];
}

export function featureName(language: Language): ExpressionSpecification {
  return translated(language, { ja: japaneseName, en: englishName });
}

/** OpenStreetMap names a station 大宮, which on a map without icons would read as a district. */
export function stationName(language: Language): ExpressionSpecification {
  return translated(language, { ja: withSuffix(japaneseName, "駅"), en: withSuffix(englishName, " Station") });
}
