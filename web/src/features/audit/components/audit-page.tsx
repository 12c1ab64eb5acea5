import { AUDIT_ACTIONS } from "@machiayumi/contract/admin/audit";
import { useTranslation } from "react-i18next";
import { Select } from "@/components/form/controls";
import { Page } from "@/components/page";
import { Paging } from "@/components/paging";
import { Panel } from "@/components/panel";
import { SearchBox } from "@/components/search-box";
import { Loaded, NoMatches } from "@/components/states";
import { useListParams } from "@/hooks/use-list-params";
import { useAuditLines } from "../api/audit";
import { AuditTable } from "./audit-table";

export function AuditPage() {
  const { t } = useTranslation();
  const { page, setPage, filter, setFilter } = useListParams();
  const search = filter("search");
  const action = AUDIT_ACTIONS.find((each) => each === filter("action"));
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
        <Loaded query={lines}>
          {({ rows, total }) =>
            total === 0 ? (
              <NoMatches />
            ) : (
              <>
                <AuditTable lines={rows} />
                <Paging page={page} total={total} onChange={setPage} />
              </>
            )
          }
        </Loaded>
      </Panel>
    </Page>
  );
}
