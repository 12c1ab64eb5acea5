import { LINE_JOIN_M, type RoutePreview } from "@machiayumi/contract/admin/imports";
import { useTranslation } from "react-i18next";
import { Choice } from "@/components/form/controls";
import { Panel } from "@/components/panel";
import { useFormat } from "@/hooks/use-format";
import { LinesMap } from "./lines-map";

interface Props {
  preview: RoutePreview;
  chosen: number[];
  onChoose: (numbers: number[]) => void;
}

export function LinesPanel({ preview: { lines }, chosen, onChoose }: Props) {
  const { t } = useTranslation("translation", { keyPrefix: "imports.route.lines" });
  const format = useFormat();
  const hasSeveral = lines.length > 1;

  function toggle(number: number) {
    onChoose(chosen.includes(number) ? chosen.filter((each) => each !== number) : [...chosen, number]);
  }

  return (
    <Panel
      title={t("title")}
      description={hasSeveral ? t("several", { total: lines.length, gap: LINE_JOIN_M }) : t("sole")}
    >
      {hasSeveral && (
        <div role="group" aria-label={t("title")} className="-m-1 max-h-56 overflow-y-auto p-1 wrap-anywhere">
          {lines.map(({ name, lengthM }, index) => (
            <Choice
              key={index}
              type="checkbox"
              label={t("line", { number: index + 1, name: name || t("unnamed"), length: format.distance(lengthM) })}
              checked={chosen.includes(index + 1)}
              onChange={() => toggle(index + 1)}
            />
          ))}
        </div>
      )}
      <LinesMap lines={lines} chosen={chosen} onPick={hasSeveral ? toggle : undefined} />
    </Panel>
  );
}
