import { useTranslation } from "react-i18next";
import { Figure } from "@/components/figure";
import { useFormat } from "@/hooks/use-format";

const COUNTS = [
  ["winners", "people"],
  ["reserves", "people"],
  ["entries", "entries"],
  ["candidates", "entries"],
  ["matching", "entries"],
  ["walkersWithStamps", "people"],
  ["walkersWithAllStamps", "people"],
  ["walkersWithSteps", "people"],
  ["walkersAtTarget", "people"],
] as const;

/** A row of the given figures, each with its label and unit. */
export function Counts({ counts }: { counts: Partial<Record<(typeof COUNTS)[number][0], number>> }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <dl className="grid max-w-3xl grid-cols-2 items-end gap-4 sm:grid-cols-3">
      {COUNTS.map(
        ([name, unit]) =>
          counts[name] !== undefined && (
            <Figure
              key={name}
              label={t(`participation.figures.${name}`)}
              value={format.number(counts[name])}
              unit={t(`participation.units.${unit}`)}
            />
          ),
      )}
    </dl>
  );
}
