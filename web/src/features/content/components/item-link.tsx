import type { ItemName } from "@machiayumi/contract/admin/content";
import { ExternalLink } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { paths } from "@/config/paths";

/** Opens in another tab, which leaves the work in hand as it is. */
export function ItemLink({ kind, id, title }: ItemName) {
  const { t } = useTranslation();

  return (
    <Link
      to={paths.editContent(kind, id)}
      target="_blank"
      className="flex items-center gap-1 py-1 font-bold underline -outline-offset-2"
    >
      {t(`kinds.${kind}`)}: {title}
      <ExternalLink className="size-4" />
    </Link>
  );
}
