import type { RankingEntry } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";
import { Row } from "@/components/layout/row";
import { Banner } from "@/components/status/banner";
import { StatusPanel } from "@/components/status/status-panel";
import { isCurrent } from "@/domain/ranking/standings";
import { useDateFormats } from "@/hooks/display/use-language";
import { useToday } from "@/hooks/phone/use-today";
import type { CachedRanking } from "@/storage/rankings";
import { Podium } from "./podium";

interface Props {
  ranking: CachedRanking;
  leaders: RankingEntry[];
  isOffline: boolean;
}

/** What the list below is: its age, its dates, its size and its leaders. */
export function RankingSummary({ ranking, leaders, isOffline }: Props) {
  const { t } = useTranslation();
  const dates = useDateFormats();
  const today = useToday();
  return (
    <>
      {isOffline && (
        <Banner
          tone="info"
          icon="cloud-off-outline"
          title={t("common.offline")}
          message={t("ranking.cachedAt", { time: dates.dayTime(ranking.fetchedAt) })}
        />
      )}
      {!isCurrent(ranking, today) && (
        <Banner tone="caution" icon="history" message={t("ranking.earlier", { dates: dates.range(ranking) })} />
      )}
      <Panel>
        <Row spread>
          <Text color="quiet">{dates.range(ranking)}</Text>
          <Text color="quiet">{t("ranking.walkers", { count: ranking.walkerCount })}</Text>
        </Row>
        {leaders.length > 0 && <Podium leaders={leaders} />}
      </Panel>
      {ranking.entries.length === 0 && (
        <StatusPanel icon="podium" title={t("ranking.empty")} message={t("ranking.emptyHint")} />
      )}
    </>
  );
}
