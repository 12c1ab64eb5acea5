import type { CityDate } from "@machiayumi/contract";
import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from "recharts";
import { useFormat } from "@/hooks/use-format";
import { ColorKey } from "./color-key";

interface ChartDay {
  date: CityDate;
  value: number | null;
  /** Drawn in the accent colour. */
  isMarked: boolean;
}

interface Props {
  /** What a value is, such as "Mean steps". */
  name: string;
  /** What a screen reader says of the whole chart. */
  summary: string;
  days: ChartDay[];
  height: number;
}

const PLAIN = "var(--color-primary)";
const MARKED = "var(--color-accent)";
const PIXELS_PER_TICK = 50;
const TICK = { fill: "var(--color-quiet)", fontSize: 13 };

/** One bar a day. The pointer and the arrow keys both show a day's figure, and a screen reader says it. */
export function DayChart({ name, summary, days, height }: Props) {
  const format = useFormat();
  const bars = days.map((day) => ({ ...day, fill: day.isMarked ? MARKED : PLAIN }));

  function describeDay({ label }: { label?: string | number }) {
    const day = days.find(({ date }) => date === label);
    return (
      <p role="status" className="rounded-lg bg-ink px-3 py-2 text-sm text-panel">
        {day && (
          <>
            <span className="block">{format.date(day.date)}</span>
            {name} <b className="font-figure text-base">{day.value === null ? "–" : format.number(day.value)}</b>
          </>
        )}
      </p>
    );
  }

  return (
    <BarChart responsive width="100%" height={height} data={bars} barCategoryGap="14%" aria-label={summary}>
      <CartesianGrid vertical={false} stroke="var(--color-sunken)" />
      <XAxis dataKey="date" tickFormatter={format.monthDay} tick={TICK} minTickGap={28} stroke="var(--color-outline)" />
      <YAxis
        width="auto"
        tickFormatter={format.number}
        tick={TICK}
        tickCount={Math.round(height / PIXELS_PER_TICK)}
        niceTicks="snap125"
        allowDecimals={false}
        axisLine={false}
        tickLine={false}
      />
      <Tooltip
        content={describeDay}
        filterNull={false}
        cursor={{ fill: "var(--color-sunken)" }}
        isAnimationActive={false}
      />
      <Bar dataKey="value" radius={[2, 2, 0, 0]} maxBarSize={48} isAnimationActive={false} />
    </BarChart>
  );
}

/** Says what the two colours of the bars mean. */
export function ChartKey({ plain, marked }: { plain: string; marked: string }) {
  return (
    <ColorKey
      entries={[
        { label: plain, color: PLAIN },
        { label: marked, color: MARKED },
      ]}
    />
  );
}
