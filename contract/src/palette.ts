import type { SpotCategory } from "./content.ts";

/** Pin colours. Each carries a white icon at 4.5:1 or better. */
export const CATEGORY_COLORS: Record<SpotCategory, string> = {
  facility: "#2A62A8",
  tourism: "#2F7D4F",
  heritage: "#8A4B2A",
  mileageShop: "#B8401F",
  arSpot: "#7446A8",
};
