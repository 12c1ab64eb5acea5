import type { ContentKind } from "@machiayumi/contract";
import type { ContentRecord } from "@machiayumi/contract/admin/content";
import { useTranslation } from "react-i18next";
import { Link, useLocation } from "react-router";
import { Table, type Column } from "@/components/table";
import { paths } from "@/config/paths";
import { cn } from "@/lib/cn";
import { ItemHeading } from "../item-heading";
import { StatusBadge } from "../status-badge";
import { useKindColumns } from "./use-kind-columns";

export function ContentTable({ kind, records }: { kind: ContentKind; records: ContentRecord[] }) {
  const { t } = useTranslation();
  const { search } = useLocation();

  const columns: Column<ContentRecord>[] = [
    {
      header: t("content.fields.name"),
      className: "w-full",
      cell: (record) => (
        <Link
          to={paths.editContent(kind, record.item.id) + search}
          className="flex rounded-lg after:absolute after:inset-0"
        >
          <ItemHeading kind={kind} record={record} />
        </Link>
      ),
    },
    ...useKindColumns(kind).map((column) => ({
      ...column,
      className: cn("whitespace-nowrap max-md:hidden xl:px-5", column.className),
    })),
    { header: t("content.list.status"), cell: ({ status }) => <StatusBadge status={status} /> },
  ];

  return <Table label={t(`kinds.${kind}`)} columns={columns} rows={records} rowKey={({ item }) => item.id} />;
}
