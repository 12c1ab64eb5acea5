import { PERIODS, type Period } from "@machiayumi/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Segments } from "@/components/form/segments";
import { PanelSlice } from "@/components/layout/panel-slice";
import { ListScreen } from "@/components/layout/screen";
import { PendingNote } from "@/components/profile/pending-note";
import { OwnStanding } from "@/components/ranking/own-standing";
import { ParticipationButton } from "@/components/ranking/participation-button";
import { RankingRow } from "@/components/ranking/ranking-row";
import { RankingSummary } from "@/components/ranking/ranking-summary";
import { Banner } from "@/components/status/banner";
import { OfflinePanel } from "@/components/status/offline-panel";
import { Spinner } from "@/components/status/spinner";
import { splitStandings } from "@/domain/ranking/standings";
import { useLargeText } from "@/hooks/display/use-large-text";
import { useRanking } from "@/hooks/ranking/use-ranking";

export function RankingScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<Period>("day");
  const { ranking, isOffline, hasFailed, refresh } = useRanking(period);
  const { podium, rest } = splitStandings(ranking?.entries ?? [], { podiumPlaces: useLargeText() ? 0 : 3 });

  return (
    <ListScreen
      title={t("ranking.title")}
      actions={<ParticipationButton />}
      refresh={refresh}
      footer={ranking && <OwnStanding ranking={ranking} />}
      footerGround="hero"
      list={{
        data: rest,
        renderItem: ({ item, index }) => (
          <PanelSlice index={index} count={rest.length} ground={item.isMe ? "primaryTint" : "panel"}>
            <RankingRow entry={item} />
          </PanelSlice>
        ),
      }}
    >
      <Segments
        options={PERIODS}
        value={period}
        labelOf={(option) => t(`ranking.periods.${option}`)}
        onChange={setPeriod}
      />
      {isOffline && <PendingNote field="rankingOptOut" />}
      {hasFailed && (
        <Banner
          tone="error"
          title={t("ranking.failed")}
          message={t("common.failed")}
          action={{ label: t("common.retry"), busy: refresh.refreshing, onPress: refresh.onRefresh }}
        />
      )}
      {ranking && <RankingSummary ranking={ranking} leaders={podium} isOffline={isOffline} />}
      {ranking === null && !isOffline && !hasFailed && <Spinner />}
      {ranking === null && isOffline && (
        <OfflinePanel message={t("ranking.offlineHint")} busy={refresh.refreshing} onRetry={refresh.onRefresh} />
      )}
    </ListScreen>
  );
}
