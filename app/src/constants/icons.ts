import type MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { SpotCategory } from "@machiayumi/contract";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const CATEGORY_ICONS: Record<SpotCategory, IconName> = {
  facility: "office-building",
  tourism: "binoculars",
  heritage: "factory",
  mileageShop: "store",
  arSpot: "camera",
};
