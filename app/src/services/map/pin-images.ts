import arSpot from "@/assets/map/pins/ar-spot.png";
import bench from "@/assets/map/pins/bench.png";
import cafe from "@/assets/map/pins/cafe.png";
import facility from "@/assets/map/pins/facility.png";
import flower from "@/assets/map/pins/flower.png";
import heart from "@/assets/map/pins/heart.png";
import heritage from "@/assets/map/pins/heritage.png";
import home from "@/assets/map/pins/home.png";
import meal from "@/assets/map/pins/meal.png";
import mileageShop from "@/assets/map/pins/mileage-shop.png";
import pet from "@/assets/map/pins/pet.png";
import shop from "@/assets/map/pins/shop.png";
import star from "@/assets/map/pins/star.png";
import toilet from "@/assets/map/pins/toilet.png";
import tourism from "@/assets/map/pins/tourism.png";
import tree from "@/assets/map/pins/tree.png";
import view from "@/assets/map/pins/view.png";
import type { PinName } from "@/constants/pins";

const CATEGORY_PINS = { facility, tourism, heritage, mileageShop, arSpot };
const CUSTOM_PINS = { star, heart, home, bench, tree, flower, view, cafe, meal, shop, toilet, pet };

export const PIN_IMAGES: Record<PinName, number> = { ...CATEGORY_PINS, ...CUSTOM_PINS };
