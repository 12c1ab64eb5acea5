import { SPOT_CATEGORIES, type ContentKind } from "@machiayumi/contract";
import { contentFiltersSchema, SHOWN_STATUSES } from "@machiayumi/contract/admin/content";
import { useQuery } from "@tanstack/react-query";
import { FileUp, Plus } from "lucide-react";
import { useTranslation } from "react-i18next";
import { contentListQuery } from "@/api/content";
import { ButtonLink } from "@/components/button";
import { Select } from "@/components/form/controls";
import { Page } from "@/components/page";
import { PagedList } from "@/components/paged-list";
import { Panel } from "@/components/panel";
import { SearchBox } from "@/components/search-box";
import { Segmented } from "@/components/segmented";
import { EmptyState, NothingFound } from "@/components/states";
import { KIND_ICONS } from "@/config/icons";
import { paths } from "@/config/paths";
import { useListParams } from "@/hooks/use-list-params";
import { CategoryOptions } from "../category-options";
import { BulkActions } from "./bulk-actions";
import { ContentTable } from "./content-table";
import { ImportedListFilter } from "./imported-list-filter";

const IMPORT_PATHS: Partial<Record<ContentKind, string>> = { spots: paths.importSpots, routes: paths.importRoute };

export function ContentListPage({ kind }: { kind: ContentKind }) {
  const { t } = useTranslation();
  const { page, filter, choice, setFilter } = useListParams();
  const search = filter("search");
  const status = choice("status", SHOWN_STATUSES);
  const category = choice("category", SPOT_CATEGORIES);
  const list = contentFiltersSchema.shape.list.safeParse(filter("list")).data;
  const filters = { search, status, category, list };
  const records = useQuery(contentListQuery(kind, { page, ...filters }));

  const importPath = IMPORT_PATHS[kind];
  const statuses = SHOWN_STATUSES.filter((each) => each !== "scheduled" || kind === "notices");
  const statusOptions = statuses.map((value) => ({ value, label: t(`content.statuses.${value}`) }));
  const nothing = Object.values(filters).some(Boolean) ? (
    <NothingFound />
  ) : (
    <EmptyState icon={KIND_ICONS[kind]} title={t("content.list.empty")} hint={t("content.list.emptyHint")} />
  );

  return (
    <Page
      title={t(`kinds.${kind}`)}
      description={t(`content.kinds.${kind}.description`)}
      actions={
        <>
          {importPath && (
            <ButtonLink to={importPath} icon={FileUp}>
              {t("content.list.import")}
            </ButtonLink>
          )}
          <ButtonLink to={paths.newContent(kind)} variant="primary" icon={Plus}>
            {t(`content.kinds.${kind}.add`)}
          </ButtonLink>
        </>
      }
    >
      <Panel>
        <search className="flex flex-wrap gap-3">
          <SearchBox label={t("content.list.search")} value={search} onSearch={(text) => setFilter("search", text)} />
          {kind === "spots" && (
            <Select
              aria-label={t("content.fields.category")}
              className="max-sm:grow"
              value={category ?? ""}
              onChange={({ target }) => setFilter("category", target.value)}
            >
              <option value="">{t("content.list.allCategories")}</option>
              <CategoryOptions />
            </Select>
          )}
          {kind === "spots" && <ImportedListFilter value={list} onChange={(value) => setFilter("list", value)} />}
          <Segmented
            label={t("content.list.status")}
            options={[{ value: "", label: t("content.list.all") }, ...statusOptions]}
            value={status ?? ""}
            onChange={(value) => setFilter("status", value)}
          />
          {kind === "spots" && <BulkActions filters={filters} />}
        </search>
        <PagedList query={records} empty={nothing}>
          {({ rows }) => <ContentTable kind={kind} records={rows} />}
        </PagedList>
      </Panel>
    </Page>
  );
}
