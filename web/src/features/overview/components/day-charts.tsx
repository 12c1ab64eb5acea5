import { dateParts, type CityDate } from "@machiayumi/contract";
import { meanSteps, type DayTotal } from "@machiayumi/contract/admin/overview";
import { useTranslation } from "react-i18next";
import { ChartKey, DayChart } from "@/components/day-chart";
import { useFormat } from "@/hooks/use-format";

const isWeekend = (date: CityDate) => [0, 6].includes(dateParts(date).weekday);

export function DayCharts({ days }: { days: DayTotal[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const sumOf = (field: "walkers" | "steps") => days.reduce((sum, day) => sum + day[field], 0);

  const charts = [
    {
      name: t("overview.walkers"),
      unit: t("overview.days.walkersADay"),
      // The days before the app's launch would drag the mean down.
      mean: Math.round(sumOf("walkers") / days.filter(({ walkers }) => walkers > 0).length),
      valueOn: ({ walkers }: DayTotal) => walkers,
    },
    {
      name: t("overview.meanSteps"),
      unit: t("overview.days.stepsADay"),
      mean: meanSteps({ walkers: sumOf("walkers"), steps: sumOf("steps") }) ?? 0,
      valueOn: meanSteps,
    },
  ];

  return (
    <>
      <div className="grid grid-cols-1 gap-x-10 gap-y-6 xl:grid-cols-2">
        {charts.map(({ name, unit, mean, valueOn }) => (
          <figure key={name} className={days.length > 100 ? "col-span-full" : undefined}>
            <figcaption className="mb-2">
              <span className="block font-bold">{name}</span>
              <span className="font-figure text-2xl font-bold">{format.number(mean)}</span>{" "}
              <span className="text-quiet">{unit}</span>
            </figcaption>
            <DayChart
              name={name}
              summary={t("overview.days.chart", { name })}
              height={300}
              days={days.map((day) => ({ date: day.date, value: valueOn(day), isMarked: isWeekend(day.date) }))}
            />
          </figure>
        ))}
      </div>
      <ChartKey plain={t("overview.days.weekdays")} marked={t("overview.days.weekends")} />
    </>
  );
}
