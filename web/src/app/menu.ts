import { CONTENT_KINDS } from "@machiayumi/contract";
import type { ParseKeys } from "i18next";
import {
  ChartColumn,
  FileSpreadsheet,
  FileUp,
  QrCode,
  ScrollText,
  ShieldCheck,
  Ticket,
  Users,
  type LucideIcon,
} from "lucide-react";
import { KIND_ICONS } from "@/config/icons";
import { paths } from "@/config/paths";

interface MenuGroup {
  label: ParseKeys;
  items: { to: string; label: ParseKeys; icon: LucideIcon }[];
}

export const MENU: MenuGroup[] = [
  {
    label: "shell.groups.operations",
    items: [
      { to: paths.home, label: "overview.title", icon: ChartColumn },
      { to: paths.participation, label: "participation.title", icon: Ticket },
      { to: paths.posters, label: "posters.title", icon: QrCode },
      { to: paths.fairPlay, label: "fairPlay.title", icon: ShieldCheck },
    ],
  },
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
