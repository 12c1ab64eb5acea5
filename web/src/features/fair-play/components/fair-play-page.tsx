import { WALKER_LISTS } from "@machiayumi/contract/admin/fair-play";
import { ShieldCheck } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Page } from "@/components/page";
import { PagedList } from "@/components/paged-list";
import { Panel } from "@/components/panel";
import { SearchBox } from "@/components/search-box";
import { Segmented } from "@/components/segmented";
import { EmptyState, NothingFound } from "@/components/states";
import { useListParams } from "@/hooks/use-list-params";
import { useWalkerReview } from "../api/walkers";
import { WalkerCard } from "./walker-card";

export function FairPlayPage() {
  const { t } = useTranslation();
  const { page, filter, choice, setFilter } = useListParams();
  const search = filter("search");
  const show = choice("show", WALKER_LISTS) ?? "flagged";
  const review = useWalkerReview({ page, search, show });

  const isSearching = search.trim() !== "";
  const nothing = isSearching ? (
    <NothingFound />
  ) : (
    <EmptyState icon={ShieldCheck} title={t(`fairPlay.${show}.empty`)} hint={t(`fairPlay.${show}.emptyHint`)} />
  );

  return (
    <Page title={t("fairPlay.title")} description={t("fairPlay.description")}>
      <Panel className="gap-3">
        <search className="flex flex-wrap gap-3">
          <SearchBox label={t("fairPlay.search")} value={search} onSearch={(text) => setFilter("search", text)} />
          {!isSearching && (
            <Segmented
              label={t("fairPlay.lists")}
              options={WALKER_LISTS.map((value) => ({ value, label: t(`fairPlay.${value}.label`) }))}
              value={show}
              onChange={(value) => setFilter("show", value)}
            />
          )}
        </search>
        <p className="text-sm text-quiet">{isSearching ? t("fairPlay.searchHint") : t(`fairPlay.${show}.hint`)}</p>
      </Panel>
      <PagedList query={review} empty={<Panel>{nothing}</Panel>}>
        {({ rows, recentDays }) =>
          rows.map((walker) => <WalkerCard key={walker.id} walker={walker} recentDays={recentDays} />)
        }
      </PagedList>
    </Page>
  );
}
