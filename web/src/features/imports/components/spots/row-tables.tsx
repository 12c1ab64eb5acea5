import { SPOT_CATEGORIES } from "@machiayumi/contract";
import type { ImportedRow, ImportOutcome, SkippedRow, SpotImportReport } from "@machiayumi/contract/admin/imports";
import { rowsBefore } from "@machiayumi/contract/admin/paging";
import { useState, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { Badge } from "@/components/badge";
import { Paging } from "@/components/paging";
import { Table, type Column } from "@/components/table";
import { paths } from "@/config/paths";

function PagedTable<Row>({ rows, ...table }: ComponentProps<typeof Table<Row>>) {
  const [wantedPage, setPage] = useState(1);
  const page = rowsBefore(wantedPage) < rows.length ? wantedPage : 1;

  return (
    <>
      <Table {...table} rows={rows.slice(rowsBefore(page), rowsBefore(page + 1))} />
      <Paging page={page} total={rows.length} onChange={setPage} />
    </>
  );
}

function useRowAndName(): Column<{ row: number; name: string }>[] {
  const { t } = useTranslation("translation", { keyPrefix: "imports.spots" });
  return [
    { header: t("rows.row"), cell: ({ row }) => row, className: "sm:w-16 text-right" },
    {
      header: t("fields.name"),
      cell: ({ name }) => name || t("rows.blank"),
      className: "min-w-24 sm:min-w-40 font-bold wrap-anywhere",
    },
  ];
}

function Changes({ changes }: Pick<ImportedRow, "changes">) {
  const { t } = useTranslation();

  return changes.map(({ field, from, to }) => {
    const [before, after] = [from, to].map((value) => {
      const category = SPOT_CATEGORIES.find((each) => field === "category" && each === value);
      return category ? t(`categories.${category}`) : value || t("imports.spots.rows.blank");
    });
    return (
      <p key={field}>
        <span className="text-quiet">
          {t(`imports.spots.fields.${field}`)}: {before} →{" "}
        </span>
        {after}
      </p>
    );
  });
}

export function ImportedTable({ outcome, rows }: { outcome: ImportOutcome; rows: ImportedRow[] }) {
  const { t } = useTranslation("translation", { keyPrefix: "imports.spots" });
  const changes: Column<ImportedRow> = {
    header: t("rows.changes"),
    cell: (row) => <Changes changes={row.changes} />,
    className: "sm:min-w-64 wrap-anywhere",
  };
  const position: Column<ImportedRow> = {
    header: t("fields.position"),
    cell: ({ lat, lng, notes }) => (
      <div className="flex flex-wrap items-center gap-x-3 gap-y-1">
        {lat.toFixed(6)}, {lng.toFixed(6)}
        {notes.map((note) => (
          <Badge key={note} tone="caution">
            {t(`rows.${note}`)}
          </Badge>
        ))}
      </div>
    ),
  };
  const columns = [...useRowAndName(), outcome === "updated" ? changes : position];

  return <PagedTable label={t(`groups.${outcome}`)} columns={columns} rows={rows} rowKey={({ row }) => row} />;
}

export function SkippedTable({ rows }: { rows: SkippedRow[] }) {
  const { t } = useTranslation("translation", { keyPrefix: "imports.spots" });
  const columns: Column<SkippedRow>[] = [
    ...useRowAndName(),
    {
      header: t("rows.cause"),
      cell: ({ cause, value }) => t(`causes.${cause}`, { value }),
      className: "sm:min-w-64 wrap-anywhere",
    },
  ];

  return <PagedTable label={t("groups.skipped")} columns={columns} rows={rows} rowKey={({ row }) => row} />;
}

export function AbsentTable({ spots }: { spots: SpotImportReport["absent"] }) {
  const { t } = useTranslation("translation", { keyPrefix: "imports.spots" });
  const name: Column<(typeof spots)[number]> = {
    header: t("fields.name"),
    cell: (spot) => (
      <Link
        to={paths.editContent("spots", spot.id)}
        target="_blank"
        className="font-bold text-primary underline after:absolute after:inset-0"
      >
        {spot.name}
      </Link>
    ),
  };

  return <PagedTable label={t("groups.absent")} columns={[name]} rows={spots} rowKey={({ id }) => id} />;
}
