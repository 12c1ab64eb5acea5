import { AUDIT_ACTIONS } from "@machiayumi/contract/admin/audit";
import { useTranslation } from "react-i18next";
import { Select } from "@/components/form/controls";
import { Page } from "@/components/page";
import { PagedList } from "@/components/paged-list";
import { Panel } from "@/components/panel";
import { SearchBox } from "@/components/search-box";
import { useListParams } from "@/hooks/use-list-params";
import { useAuditLines } from "../api/audit";
import { AuditTable } from "./audit-table";

export function AuditPage() {
  const { t } = useTranslation();
  const { page, filter, choice, setFilter } = useListParams();
  const search = filter("search");
  const action = choice("action", AUDIT_ACTIONS);
  const lines = useAuditLines({ page, search, action });

  return (
    <Page title={t("audit.title")} description={t("audit.description")}>
      <Panel>
        <search className="flex flex-wrap gap-3">
          <SearchBox label={t("audit.search")} value={search} onSearch={(text) => setFilter("search", text)} />
          <Select
            aria-label={t("audit.action")}
            className="max-sm:grow"
            value={action ?? ""}
            onChange={({ target }) => setFilter("action", target.value)}
          >
            <option value="">{t("audit.allActions")}</option>
            {AUDIT_ACTIONS.map((each) => (
              <option key={each} value={each}>
                {t(`audit.actions.${each}`)}
              </option>
            ))}
          </Select>
        </search>
        <PagedList query={lines}>{({ rows }) => <AuditTable lines={rows} />}</PagedList>
      </Panel>
    </Page>
  );
}
