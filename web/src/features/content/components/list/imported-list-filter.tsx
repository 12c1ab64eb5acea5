import { useTranslation } from "react-i18next";
import { Select } from "@/components/form/controls";
import { useFormat } from "@/hooks/use-format";
import { useImportedLists } from "../../api/bulk";

export function ImportedListFilter({ value, onChange }: { value?: number; onChange: (value: string) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: lists = [] } = useImportedLists();
  if (lists.length === 0) return null;

  return (
    <Select
      aria-label={t("content.list.importedList")}
      className="w-full sm:w-64"
      value={value ?? ""}
      onChange={({ target }) => onChange(target.value)}
    >
      <option value="">{t("content.list.anySource")}</option>
      {lists.map(({ id, fileName, spotCount, importedAt }) => (
        <option key={id} value={id}>
          {t("content.list.source", { fileName, total: spotCount, date: format.dateTime(importedAt) })}
        </option>
      ))}
    </Select>
  );
}
