import { CONTENT_KINDS } from "@machiayumi/contract";
import type { ParseKeys } from "i18next";
import { FileSpreadsheet, FileUp, ScrollText, Users, type LucideIcon } from "lucide-react";
import { KIND_ICONS } from "@/config/icons";
import { paths } from "@/config/paths";

interface MenuGroup {
  label: ParseKeys;
  items: { to: string; label: ParseKeys; icon: LucideIcon }[];
}

export const MENU: MenuGroup[] = [
  {
    label: "shell.groups.content",
    items: CONTENT_KINDS.map((kind) => ({
      to: paths.contentList(kind),
      label: `kinds.${kind}`,
      icon: KIND_ICONS[kind],
    })),
  },
  {
    label: "shell.groups.imports",
    items: [
      { to: paths.importSpots, label: "imports.spots.title", icon: FileSpreadsheet },
      { to: paths.importRoute, label: "imports.route.title", icon: FileUp },
    ],
  },
  {
    label: "shell.groups.administration",
    items: [
      { to: paths.editors, label: "editors.title", icon: Users },
      { to: paths.audit, label: "audit.title", icon: ScrollText },
    ],
  },
];
