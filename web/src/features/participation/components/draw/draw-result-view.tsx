import { textIn } from "@machiayumi/contract";
import { erasureDate, type CampaignSummary } from "@machiayumi/contract/admin/participation";
import { useTranslation } from "react-i18next";
import { campaignPath } from "@/api/campaigns";
import { Callout } from "@/components/callout";
import { CsvButton } from "@/components/csv-button";
import { Paging } from "@/components/paging";
import { Panel } from "@/components/panel";
import { Loaded } from "@/components/states";
import { useFormat } from "@/hooks/use-format";
import { useListParams } from "@/hooks/use-list-params";
import { useLanguage } from "@/lib/language";
import { useDrawResult } from "../../api/participation";
import { StateBadge } from "../badges";
import { Counts } from "../counts";
import { EntryRow } from "../entries/entry-row";

export function DrawResultView(summary: CampaignSummary) {
  const { campaign } = summary;
  const { t } = useTranslation();
  const format = useFormat();
  const title = textIn(useLanguage(), campaign, "title");
  const { page, setPage } = useListParams();
  const result = useDrawResult(campaign.id, page);

  const exportWinners = (
    <CsvButton
      variant="primary"
      path={`${campaignPath(campaign.id)}/winners.csv`}
      fileName={t("participation.result.file", { title })}
    >
      {t("participation.result.export")}
    </CsvButton>
  );

  return (
    <Loaded query={result}>
      {({ drawnAt, drawnBy, candidateCount, winnerCount, currentWinners, currentReserves, places }) => (
        <Panel
          title={t("participation.result.title")}
          description={t("participation.result.record", { time: format.dateTime(drawnAt), name: drawnBy })}
          actions={exportWinners}
        >
          <Counts counts={{ winners: currentWinners, reserves: currentReserves, candidates: candidateCount }} />
          {currentWinners < winnerCount && (
            <Callout tone="caution">{t("participation.result.short", { winners: format.number(winnerCount) })}</Callout>
          )}
          <ul aria-label={t("participation.result.title")}>
            {places.rows.map(({ position, outcome, entry }) => (
              <EntryRow
                key={position}
                summary={summary}
                entry={entry}
                position={position}
                badge={<StateBadge state={outcome} />}
              />
            ))}
          </ul>
          <Paging page={page} total={places.total} onChange={setPage} />
          <p className="text-sm text-quiet">
            {t("participation.privacy", { date: format.date(erasureDate(campaign)) })}
          </p>
        </Panel>
      )}
    </Loaded>
  );
}
