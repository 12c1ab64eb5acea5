import { SPOT_CATEGORIES } from "@machiayumi/contract";
import type { ShownStatus } from "@machiayumi/contract/admin/content";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/badge";
import { Table } from "@/components/table";
import { Thumbnail } from "@/components/thumbnail";
import { useFormat } from "@/hooks/use-format";
import { useFieldLabel } from "../../hooks/use-field-label";
import type { FormValues } from "../../utils/form-values";
import { StatusBadge } from "../status-badge";

export function TheirChanges({ status, theirs, mine }: { status: ShownStatus; theirs: FormValues; mine: FormValues }) {
  const { t } = useTranslation();
  const format = useFormat();
  const labelOf = useFieldLabel();
  const fields = Object.keys(theirs);

  const name = (field: string) => (
    <span className="flex flex-wrap items-center gap-2 font-bold">
      {labelOf(field)}
      {field in mine && <Badge tone="caution">{t("content.conflict.both")}</Badge>}
    </span>
  );

  function value(field: string) {
    const now = theirs[field];
    if (now === undefined || now === "") return t("content.conflict.blank");
    if (typeof now === "number") return now;
    if (typeof now !== "string" || field === "spotId") return t("content.conflict.changed");
    if (field.endsWith("Url")) return <Thumbnail image={now} />;
    if (field === "publishedAt") return format.dateTime(now);
    const category = SPOT_CATEGORIES.find((each) => field === "category" && each === now);
    return category ? t(`categories.${category}`) : now;
  }

  const columns = [
    { header: t("content.conflict.field"), cell: name, className: "w-1/3" },
    { header: t("content.conflict.theirs"), cell: value, className: "whitespace-pre-wrap wrap-anywhere" },
  ];

  return (
    <>
      <p>
        {t("content.list.status")}: <StatusBadge status={status} />
      </p>
      {fields.length > 0 && (
        <Table label={t("content.conflict.field")} columns={columns} rows={fields} rowKey={String} />
      )}
    </>
  );
}
