import type { ParseKeys } from "i18next";
import type { LucideIcon } from "lucide-react";

interface MenuGroup {
  label: ParseKeys;
  items: { to: string; label: ParseKeys; icon: LucideIcon }[];
}

export const MENU: MenuGroup[] = [];
