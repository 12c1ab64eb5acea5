import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Segments } from "@/components/form/segments";
import { PanelSlice } from "@/components/layout/panel-slice";
import { ListScreen } from "@/components/layout/screen";
import { StatusPanel } from "@/components/status/status-panel";
import { HistoryChart } from "@/components/steps/history-chart";
import { HistoryDay } from "@/components/steps/history-day";
import { useStepHistory } from "@/hooks/steps/use-step-history";

export function StepHistoryScreen() {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState(7);
  const history = useStepHistory(dayCount);
  const newestFirst = history?.total ? [...history.countedDays].reverse() : [];

  return (
    <ListScreen
      title={t("steps.history.title")}
      list={{
        data: newestFirst,
        keyExtractor: ({ date }) => date,
        renderItem: ({ item, index }) => (
          <PanelSlice index={index} count={newestFirst.length}>
            <HistoryDay day={item} />
          </PanelSlice>
        ),
      }}
    >
      <Segments
        options={[7, 30]}
        value={dayCount}
        labelOf={(days) => t("steps.history.span", { days })}
        onChange={setDayCount}
      />
      {history && history.total > 0 && <HistoryChart history={history} />}
      {history?.total === 0 && (
        <StatusPanel icon="shoe-print" title={t("steps.history.empty")} message={t("steps.history.emptyHint")} />
      )}
    </ListScreen>
  );
}
