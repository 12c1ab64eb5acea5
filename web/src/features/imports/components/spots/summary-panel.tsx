import { IMPORT_OUTCOMES, ROW_NOTES, type SpotImportReport } from "@machiayumi/contract/admin/imports";
import { useTranslation } from "react-i18next";
import { Callout } from "@/components/callout";
import { ColorKey } from "@/components/color-key";
import { CityMap } from "@/components/map/city-map";
import { MapDots } from "@/components/map/map-dots";
import { useOverlayColors } from "@/components/map/overlay-colors";
import { Panel } from "@/components/panel";
import { RefusalCallout } from "../refusals";
import { OutcomeFigures } from "./outcome-figures";

export function SummaryPanel({ report }: { report: SpotImportReport }) {
  const { t } = useTranslation("translation", { keyPrefix: "imports.spots" });
  const overlay = useOverlayColors();
  const colors = { new: overlay.line, updated: overlay.accent, unchanged: overlay.muted };
  const allRows = Object.values(report.rows).flat();
  const list = report.lists.find(({ id }) => id === report.listId);

  return (
    <Panel title={t("summary.title")} description={t("summary.description")}>
      {report.obstacle && <RefusalCallout refusal={report.obstacle} />}
      <OutcomeFigures report={report} />
      {list && <Callout>{t("summary.newerCopy", { fileName: list.fileName })}</Callout>}
      {ROW_NOTES.map((note) => {
        const count = allRows.filter(({ notes }) => notes.includes(note)).length;
        return (
          count > 0 && (
            <Callout key={note} tone="caution">
              {t(`summary.${note}`, { total: count })}
            </Callout>
          )
        );
      })}
      <CityMap
        key={allRows.length}
        label={t("summary.map")}
        frame={allRows}
        className="h-80 max-h-none grow border border-sunken"
      >
        {IMPORT_OUTCOMES.toReversed().map((outcome) => (
          <MapDots key={outcome} id={outcome} places={report.rows[outcome]} color={colors[outcome]} />
        ))}
      </CityMap>
      <ColorKey
        entries={IMPORT_OUTCOMES.map((outcome) => ({ label: t(`groups.${outcome}`), color: colors[outcome] }))}
      />
    </Panel>
  );
}
