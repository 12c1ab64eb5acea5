import { addDays, type CityDate, type DateRange } from "@machiayumi/contract";
import { useQuery } from "@tanstack/react-query";
import { ChartColumn } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CsvButton } from "@/components/csv-button";
import { Panel } from "@/components/panel";
import { Segmented } from "@/components/segmented";
import { EmptyState, Loaded } from "@/components/states";
import { useFormat } from "@/hooks/use-format";
import { dayTotalsQuery } from "../api/overview";
import { DayCharts } from "./day-charts";
import { DayTable } from "./day-table";
import { RangeForm } from "./range-form";

const SPANS = ["7", "30", "90", "365", "custom"] as const;

const daysBefore = (today: CityDate, days: number) => ({ from: addDays(today, -days), to: addDays(today, -1) });

export function DaysPanel({ today }: { today: CityDate }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [span, setSpan] = useState<(typeof SPANS)[number]>("30");
  const [range, setRange] = useState<DateRange>(() => daysBefore(today, Number(span)));
  const totals = useQuery(dayTotalsQuery(range));

  function choose(chosen: typeof span) {
    setSpan(chosen);
    if (chosen !== "custom") setRange(daysBefore(today, Number(chosen)));
  }

  return (
    <Panel
      title={t("overview.days.title")}
      description={format.period(range.from, range.to)}
      actions={
        <>
          <Segmented
            label={t("overview.range.label")}
            options={SPANS.map((value) => ({ value, label: t(`overview.range.spans.${value}`) }))}
            value={span}
            onChange={choose}
          />
          <CsvButton
            path={`/overview/days.csv?from=${range.from}&to=${range.to}`}
            fileName={`${t("overview.days.title")}_${range.from}_${range.to}`}
          >
            {t("overview.days.export")}
          </CsvButton>
        </>
      }
    >
      {span === "custom" && <RangeForm range={range} today={today} onChange={setRange} />}
      <Loaded query={totals}>
        {(days) =>
          days.some(({ walkers }) => walkers > 0) ? (
            <div aria-busy={totals.isPlaceholderData} className="flex flex-col gap-3 aria-busy:opacity-50">
              <DayCharts days={days} />
              <p className="text-sm text-quiet">{t("overview.days.note")}</p>
              <DayTable days={days} />
            </div>
          ) : (
            <EmptyState icon={ChartColumn} title={t("overview.days.empty")} hint={t("overview.days.emptyHint")} />
          )
        }
      </Loaded>
    </Panel>
  );
}
