import type { ContentKind, SpotCategory } from "@machiayumi/contract";
import {
  Building2,
  Camera,
  Factory,
  Gift,
  Images,
  MapPin,
  Megaphone,
  Mountain,
  Route,
  Store,
  type LucideIcon,
} from "lucide-react";

export const KIND_ICONS: Record<ContentKind, LucideIcon> = {
  spots: MapPin,
  routes: Route,
  arAssets: Camera,
  milestones: Images,
  notices: Megaphone,
  campaigns: Gift,
};

export const CATEGORY_ICONS: Record<SpotCategory, LucideIcon> = {
  facility: Building2,
  tourism: Mountain,
  heritage: Factory,
  mileageShop: Store,
  arSpot: Camera,
};
