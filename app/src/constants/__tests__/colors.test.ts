import { SPOT_CATEGORIES } from "@machiayumi/contract";
import { DARK_COLORS, LIGHT_COLORS } from "../colors";

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const INKS_ON = {
  ground: ["text", "quiet", "primary", "accent", "caution"],
  panel: ["text", "quiet", "primary", "accent", "success", "caution", ...SPOT_CATEGORIES],
  sunken: ["text", "quiet"],
  primary: ["onPrimary"],
  primaryTint: ["primary", "text", "quiet"],
  accent: ["onAccent"],
  accentTint: ["accent"],
  successTint: ["success"],
  cautionTint: ["caution", "text"],
  hero: ["onHero", "onHeroQuiet", "heroAccent"],
  gold: ["onMedal"],
  silver: ["onMedal"],
  bronze: ["onMedal"],
};

test.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("all text in the %s theme has a contrast of 4.5 or more", (_name, colors) => {
  const pairs = Object.entries(INKS_ON).flatMap(([ground, inks]) => inks.map((ink) => [ink, ground]));
  expect(pairs.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
});
