import { meanSteps, type DayTotal } from "@machiayumi/contract/admin/overview";
import { useTranslation } from "react-i18next";
import { Table, type Column } from "@/components/table";
import { useFormat } from "@/hooks/use-format";

export function DayTable({ days }: { days: DayTotal[] }) {
  const { t } = useTranslation();
  const format = useFormat();

  function figureColumn(header: string, valueOn: (day: DayTotal) => number | null): Column<DayTotal> {
    const show = (value: number | null) => (value === null ? "–" : format.number(value));
    return { header, cell: (day) => show(valueOn(day)), className: "text-right" };
  }

  const columns: Column<DayTotal>[] = [
    { header: t("overview.days.date"), cell: ({ date }) => format.date(date), className: "whitespace-nowrap" },
    figureColumn(t("overview.walkers"), ({ walkers }) => walkers),
    figureColumn(t("overview.meanSteps"), meanSteps),
    figureColumn(t("overview.totalSteps"), ({ steps }) => steps),
  ];

  return (
    <details>
      <summary className="w-fit cursor-pointer rounded-lg py-2.5 font-bold text-primary">
        {t("overview.days.table")}
      </summary>
      <Table label={t("overview.days.title")} columns={columns} rows={days.toReversed()} rowKey={({ date }) => date} />
    </details>
  );
}
