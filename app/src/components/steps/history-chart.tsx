import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StepFigure } from "@/components/display/figure";
import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";
import { Row } from "@/components/layout/row";
import type { StepHistory } from "@/domain/steps/history";
import { useDateFormats } from "@/hooks/display/use-language";
import { StepBars } from "./step-bars";

function Statistic({ label, steps }: { label: string; steps: number }) {
  const { t } = useTranslation();
  return (
    <View accessible aria-label={`${label}, ${t("steps.count", { count: steps })}`} style={styles.statistic}>
      <Text color="quiet">{label}</Text>
      <StepFigure steps={steps} variant="figureLarge" />
    </View>
  );
}

export function HistoryChart({ history: { days, total, average } }: { history: StepHistory }) {
  const { t } = useTranslation();
  const dates = useDateFormats();
  const isWeek = days.length <= 7;
  const ends = [...days.slice(0, 1), ...days.slice(-1)];

  return (
    <Panel>
      <Row spread>
        <Statistic label={t("steps.history.total")} steps={total} />
        <Statistic label={t("steps.history.average")} steps={average} />
      </Row>
      <StepBars
        days={days}
        height={160}
        look={{ bar: "primary", today: "accent", label: "quiet" }}
        showsWeekdays={isWeek}
        showsCounts={isWeek}
      />
      {!isWeek && (
        <Row aria-hidden spread>
          {ends.map(({ date }) => (
            <Text key={date} variant="caption" color="quiet">
              {dates.monthDay(date)}
            </Text>
          ))}
        </Row>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ statistic: { flexGrow: 1, flexShrink: 1 } });
