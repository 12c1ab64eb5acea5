import { IMPORT_OUTCOMES, type SpotImportReport } from "@machiayumi/contract/admin/imports";
import { useTranslation } from "react-i18next";
import { Figure } from "@/components/figure";
import { useFormat } from "@/hooks/use-format";

export function OutcomeFigures({ report: { rows, skipped } }: { report: SpotImportReport }) {
  const { t } = useTranslation("translation", { keyPrefix: "imports.spots.groups" });
  const format = useFormat();

  return (
    <dl className="grid max-w-2xl grid-cols-2 gap-4 sm:grid-cols-4">
      {IMPORT_OUTCOMES.map((outcome) => (
        <Figure key={outcome} label={t(outcome)} value={format.number(rows[outcome].length)} />
      ))}
      <Figure label={t("skipped")} value={format.number(skipped.length)} />
    </dl>
  );
}
