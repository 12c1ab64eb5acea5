import { IMPORT_OUTCOMES, type SpotImportReport } from "@machiayumi/contract/admin/imports";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Panel } from "@/components/panel";
import { Segmented } from "@/components/segmented";
import { useFormat } from "@/hooks/use-format";
import { AbsentTable, ImportedTable, SkippedTable } from "./row-tables";

/** What most needs the editor's eye comes first. */
const GROUPS = ["skipped", "absent", ...IMPORT_OUTCOMES] as const;

export function RowsPanel({ report: { rows, skipped, absent } }: { report: SpotImportReport }) {
  const { t } = useTranslation("translation", { keyPrefix: "imports.spots" });
  const format = useFormat();
  const members = { ...rows, skipped, absent };
  const filled = GROUPS.filter((each) => members[each].length > 0);
  const [chosen, setChosen] = useState<(typeof GROUPS)[number]>();
  const group = filled.find((each) => each === chosen) ?? filled[0];

  if (!group) return null;
  return (
    <Panel
      title={t("rows.title")}
      description={t(`groupNotes.${group}`)}
      actions={
        <Segmented
          label={t("rows.show")}
          value={group}
          onChange={setChosen}
          options={filled.map((value) => ({
            value,
            label: `${t(`groups.${value}`)} ${format.number(members[value].length)}`,
          }))}
        />
      }
    >
      {group === "skipped" && <SkippedTable rows={skipped} />}
      {group === "absent" && <AbsentTable spots={absent} />}
      {group !== "skipped" && group !== "absent" && <ImportedTable key={group} outcome={group} rows={rows[group]} />}
    </Panel>
  );
}
