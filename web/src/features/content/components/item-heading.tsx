import { textIn, type ContentKind } from "@machiayumi/contract";
import type { ContentRecord } from "@machiayumi/contract/admin/content";
import { useLanguage } from "@/lib/language";
import { ItemThumbnail } from "./item-thumbnail";

/** An item's picture and title, with its title in the other language beneath. */
export function ItemHeading({ kind, record }: { kind: ContentKind; record: ContentRecord }) {
  const title = textIn(useLanguage(), record, "title");
  const otherTitle = title === record.title ? record.titleEn : record.title;

  return (
    <span className="flex min-w-0 flex-1 items-center gap-3 text-left">
      <span className="max-sm:hidden">
        <ItemThumbnail kind={kind} item={record.item} />
      </span>
      <span className="min-w-0 leading-snug wrap-anywhere">
        <span className="line-clamp-2 font-bold">{title}</span>
        <span className="line-clamp-1 text-sm text-quiet">{otherTitle}</span>
      </span>
    </span>
  );
}
