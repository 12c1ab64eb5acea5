import { city, offsetPosition } from "@machiayumi/contract";
import { IMPORT_LIMITS } from "@machiayumi/contract/admin/imports";
import { FileSpreadsheet, RefreshCw, ScanSearch } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Panel } from "@/components/panel";
import { Table } from "@/components/table";
import { useFormat } from "@/hooks/use-format";
import { Tips } from "../tips";

const EXAMPLES = [
  { key: "library", ...city.centre },
  { key: "park", ...offsetPosition(city.centre, { eastM: -640, northM: 420 }) },
] as const;

export function ListGuide() {
  const { t } = useTranslation("translation", { keyPrefix: "imports.spots" });
  const format = useFormat();
  const limit = format.number(IMPORT_LIMITS.rows);

  return (
    <Panel title={t("guide.title")}>
      <Tips
        tips={[
          { icon: FileSpreadsheet, title: t("guide.asItIs"), text: t("guide.asItIsText", { limit }) },
          { icon: ScanSearch, title: t("guide.check"), text: t("guide.checkText") },
          { icon: RefreshCw, title: t("guide.again"), text: t("guide.againText") },
        ]}
      />
      <div className="rounded-lg bg-ground p-3 whitespace-nowrap">
        <h3 className="px-2 font-bold sm:px-3">{t("guide.example")}</h3>
        <Table
          label={t("guide.example")}
          rows={EXAMPLES}
          rowKey={({ key }) => key}
          columns={[
            { header: t("fields.name"), cell: ({ key }) => t(`guide.${key}.name`) },
            { header: t("fields.lat"), cell: ({ lat }) => lat.toFixed(6) },
            { header: t("fields.lng"), cell: ({ lng }) => lng.toFixed(6) },
            { header: t("fields.description"), cell: ({ key }) => t(`guide.${key}.description`) },
          ]}
        />
      </div>
    </Panel>
  );
}
