import { textIn } from "@machiayumi/contract";
import { imageOf, spotIdsOf, type ContentRecord } from "@machiayumi/contract/admin/content";
import { useQuery } from "@tanstack/react-query";
import { ChevronRight, QrCode } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { contentListQuery } from "@/api/content";
import { Page } from "@/components/page";
import { PagedList } from "@/components/paged-list";
import { Panel } from "@/components/panel";
import { SearchBox } from "@/components/search-box";
import { Segmented } from "@/components/segmented";
import { EmptyState, NothingFound } from "@/components/states";
import { Thumbnail } from "@/components/thumbnail";
import { paths } from "@/config/paths";
import { useListParams } from "@/hooks/use-list-params";
import { useLanguage } from "@/lib/language";

const KINDS = ["campaign", "spot"] as const;

export function PostersPage() {
  const { t } = useTranslation();
  const { page, filter, choice, setFilter } = useListParams();
  const search = filter("search");
  const kind = choice("kind", KINDS) ?? "campaign";
  const list = useQuery(contentListQuery(`${kind}s`, { page, search }));

  const nothing = search ? (
    <NothingFound />
  ) : (
    <EmptyState icon={QrCode} title={t("posters.empty")} hint={t(`posters.${kind}.emptyHint`)} />
  );

  return (
    <Page title={t("posters.title")} description={t("posters.description")}>
      <Panel>
        <search className="flex flex-wrap gap-3">
          <Segmented
            label={t("posters.kind")}
            options={KINDS.map((value) => ({ value, label: t(`posters.${value}.label`) }))}
            value={kind}
            onChange={(value) => setFilter("kind", value)}
          />
          <SearchBox label={t("posters.search")} value={search} onSearch={(text) => setFilter("search", text)} />
        </search>
        <p className="text-sm text-quiet">{t(`posters.${kind}.hint`)}</p>
        <PagedList query={list} empty={nothing}>
          {({ rows }) => (
            <ul className="grid grid-cols-1 gap-2 md:grid-cols-2">
              {rows.map((record) => (
                <PosterLink key={record.item.id} record={record} />
              ))}
            </ul>
          )}
        </PagedList>
      </Panel>
    </Page>
  );
}

function PosterLink({ record }: { record: ContentRecord<"campaigns" | "spots"> }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { item } = record;
  const isSpot = "category" in item;
  const sheets = spotIdsOf(item).length;
  const stamps = sheets > 0 ? t("posters.sheets", { sheets }) : t("posters.noStamps");

  return (
    <li>
      <Link
        to={isSpot ? paths.spotPoster(item.id) : paths.campaignPosters(item.id)}
        className="flex h-full items-center gap-3 rounded-lg border border-sunken p-2.5 hover:bg-ground"
      >
        <Thumbnail image={imageOf(item)}>
          <QrCode />
        </Thumbnail>
        <span className="min-w-0 flex-1 leading-snug wrap-anywhere">
          <b className="line-clamp-2">{textIn(language, record, "title")}</b>
          <span className="text-sm text-quiet">{isSpot ? t(`categories.${item.category}`) : stamps}</span>
        </span>
        <ChevronRight className="text-quiet" />
      </Link>
    </li>
  );
}
