import { textIn } from "@machiayumi/contract";
import { erasureDate, type Participation, type ReviewedEntry } from "@machiayumi/contract/admin/participation";
import { Inbox } from "lucide-react";
import { useTranslation } from "react-i18next";
import { campaignPath } from "@/api/campaigns";
import { Callout } from "@/components/callout";
import { CsvButton } from "@/components/csv-button";
import { PagedList } from "@/components/paged-list";
import { Panel } from "@/components/panel";
import { SearchBox } from "@/components/search-box";
import { Segmented } from "@/components/segmented";
import { EmptyState } from "@/components/states";
import { useFormat } from "@/hooks/use-format";
import { useListParams } from "@/hooks/use-list-params";
import { useLanguage } from "@/lib/language";
import { useEntries } from "../../api/participation";
import { StateBadge } from "../badges";
import { EntryRow } from "./entry-row";

export function EntriesView(participation: Participation) {
  const { t } = useTranslation();

  return (
    <Panel>
      {participation.entryCount === 0 ? (
        <EmptyState icon={Inbox} title={t("participation.entries.empty")} hint={t("participation.entries.emptyHint")} />
      ) : (
        <EntryList {...participation} />
      )}
    </Panel>
  );
}

function EntryList(participation: Participation) {
  const { campaign, entryCount, matchingCount } = participation;
  const { t } = useTranslation();
  const format = useFormat();
  const title = textIn(useLanguage(), campaign, "title");
  const { page, filter, setFilter } = useListParams();
  const search = filter("search");
  const show = filter("show") === "matching" ? "matching" : "all";
  const entries = useEntries(campaign.id, { page, search, show });

  return (
    <>
      <search className="flex flex-wrap gap-3">
        <SearchBox
          label={t("participation.entries.search")}
          value={search}
          onSearch={(text) => setFilter("search", text)}
        />
        <Segmented
          label={t("participation.entries.show")}
          options={[
            { value: "all", label: t("participation.entries.all", { number: format.number(entryCount) }) },
            { value: "matching", label: t("participation.entries.matching", { number: format.number(matchingCount) }) },
          ]}
          value={show}
          onChange={(value) => setFilter("show", value)}
        />
        <CsvButton
          path={`${campaignPath(campaign.id)}/entries.csv`}
          fileName={t("participation.entries.file", { title })}
        >
          {t("participation.entries.export")}
        </CsvButton>
      </search>
      {show === "matching" && <Callout>{t("participation.entries.matchingHint")}</Callout>}
      <PagedList query={entries}>
        {({ rows }) => (
          <ul aria-label={t("participation.entries.title")} aria-busy={entries.isPlaceholderData}>
            {rows.map((entry) => (
              <EntryRow
                key={entry.id}
                summary={participation}
                entry={entry}
                badge={<StateBadge state={entry.standing} />}
              >
                <Matches matches={entry.matches} />
              </EntryRow>
            ))}
          </ul>
        )}
      </PagedList>
      <p className="text-sm text-quiet">{t("participation.privacy", { date: format.date(erasureDate(campaign)) })}</p>
    </>
  );
}

function Matches({ matches }: Pick<ReviewedEntry, "matches">) {
  const { t } = useTranslation();

  return (
    <p className="mt-1.5 flex flex-wrap gap-1.5 empty:hidden">
      {matches.map(({ field, receipt, entryCount }) => (
        <span key={field} className="rounded bg-caution-soft px-2 py-0.5 text-sm text-caution">
          {t(`participation.entries.same.${field}`, { receipt })}
          {entryCount > 2 && t("participation.entries.andOthers", { number: entryCount - 2 })}
        </span>
      ))}
    </p>
  );
}
