import { CATEGORY_COLORS, type SpotCategory } from "@machiayumi/contract";
import { CATEGORY_ICONS } from "@/config/icons";

export function CategoryPin({ category }: { category: SpotCategory }) {
  const Icon = CATEGORY_ICONS[category];

  return (
    <span
      className="grid size-9 place-items-center rounded-full border-2 border-white text-white shadow"
      style={{ background: CATEGORY_COLORS[category] }}
    >
      <Icon className="size-4.5" />
    </span>
  );
}
