import type { SpotCategory } from "@machiayumi/contract";
import type { IconName } from "./icons";

/** What a walker may mark a spot with. The keys are stored on phones, so they never change. */
export const CUSTOM_SPOT_ICONS = {
  star: "star",
  heart: "heart",
  home: "home",
  bench: "bench-back",
  tree: "tree",
  flower: "flower",
  view: "image-filter-hdr",
  cafe: "coffee",
  meal: "silverware-fork-knife",
  shop: "shopping",
  toilet: "human-male-female",
  pet: "paw",
} as const satisfies Record<string, IconName>;

export type CustomSpotIcon = keyof typeof CUSTOM_SPOT_ICONS;
export const CUSTOM_SPOT_ICON_NAMES = Object.keys(CUSTOM_SPOT_ICONS) as CustomSpotIcon[];

export type PinName = SpotCategory | CustomSpotIcon;

/** The width and height of a pin's picture, in points. */
export const PIN_SIZE = 40;
