import {
  IMPORT_LIMITS,
  NEW_LIST,
  REQUIRED_COLUMNS,
  SPOT_COLUMNS,
  type SpotImportReport,
} from "@machiayumi/contract/admin/imports";
import { useTranslation } from "react-i18next";
import { Panel } from "@/components/panel";
import { useFormat } from "@/hooks/use-format";
import type { SpotChoices } from "../../api/imports";
import { Picker } from "../picker";

interface Props {
  report: SpotImportReport;
  choices: SpotChoices;
  onChange: (choices: SpotChoices) => void;
}

/** A, B … Z, AA, as a spreadsheet heads its columns. */
function columnLetters(index: number): string {
  const letter = String.fromCharCode("A".charCodeAt(0) + (index % 26));
  return index < 26 ? letter : columnLetters(Math.floor(index / 26) - 1) + letter;
}

/** Another sheet or header row drops the choices below it, since they named the old one's columns. */
export function LayoutPanel({ report: { layout, lists, listId }, choices, onChange }: Props) {
  const { t } = useTranslation("translation", { keyPrefix: "imports.spots" });
  const format = useFormat();
  const columns = { ...layout.columns, ...choices.columns };
  const hasOtherLists = layout.sheets.some(({ name, holdsSpots }) => holdsSpots && name !== layout.sheet);

  const rowOptions = Array.from({ length: IMPORT_LIMITS.headerRow + 1 }, (_, row) => ({
    value: row,
    label: row === 0 ? t("layout.noHeader") : t("layout.row", { row }),
  }));
  const columnOptions = layout.headings.map(({ label }, column) => ({
    value: column,
    label: `${columnLetters(column)}: ${label || t("layout.unnamed")}`,
  }));
  const listOptions = lists.map(({ id, fileName, spotCount, importedAt }) => ({
    value: id,
    label: t("layout.updates", { fileName, total: format.number(spotCount), date: format.dateTime(importedAt) }),
  }));

  return (
    <Panel title={t("layout.title")} description={t("layout.description")}>
      {layout.sheets.length > 1 && (
        <Picker
          label={t("layout.sheet")}
          hint={hasOtherLists ? t("layout.otherSheets") : undefined}
          value={choices.sheet ?? layout.sheet}
          options={layout.sheets.map(({ name }) => ({ value: name, label: name }))}
          onChange={(sheet) => onChange({ sheet })}
        />
      )}
      <Picker
        label={t("layout.headerRow")}
        value={choices.headerRow ?? layout.headerRow}
        options={rowOptions}
        onChange={(row) => onChange({ sheet: choices.sheet, headerRow: Number(row) })}
      />
      <div className="grid gap-4 sm:grid-cols-2 [&_p]:truncate">
        {SPOT_COLUMNS.map((field) => {
          const column = columns[field] ?? null;
          const isRequired = REQUIRED_COLUMNS.includes(field);
          const sample = column === null ? undefined : layout.headings[column]?.sample;
          return (
            <Picker
              key={field}
              label={t(`fields.${field}`)}
              optional={!isRequired}
              hint={sample === "" ? t("layout.emptyColumn") : sample && t("layout.sample", { sample })}
              error={isRequired && column === null ? t("layout.chooseColumn") : undefined}
              value={column ?? ""}
              options={[{ value: "", label: t("layout.noColumn") }, ...columnOptions]}
              onChange={(value) =>
                onChange({ ...choices, columns: { ...choices.columns, [field]: value === "" ? null : Number(value) } })
              }
            />
          );
        })}
      </div>
      <p className="text-sm text-quiet">{t("layout.columnNotes")}</p>
      {lists.length > 0 && (
        <Picker
          label={t("layout.list")}
          value={choices.list ?? listId ?? NEW_LIST}
          options={[{ value: NEW_LIST, label: t("layout.newList") }, ...listOptions]}
          onChange={(value) => onChange({ ...choices, list: value === NEW_LIST ? NEW_LIST : Number(value) })}
        />
      )}
    </Panel>
  );
}
