import { useTranslation } from "react-i18next";
import { StepFigure } from "@/components/display/figure";
import { Labelled } from "@/components/display/labelled";
import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";
import { Row } from "@/components/layout/row";
import type { StepHistory } from "@/domain/steps/history";
import { useDateFormats } from "@/hooks/display/use-language";
import { StepBars } from "./step-bars";

export function HistoryChart({ history: { days, total, average } }: { history: StepHistory }) {
  const { t } = useTranslation();
  const dates = useDateFormats();
  const isWeek = days.length <= 7;
  const ends = [...days.slice(0, 1), ...days.slice(-1)];
  const figures = [
    { label: t("steps.history.total"), steps: total },
    { label: t("steps.history.average"), steps: average },
  ];

  return (
    <Panel>
      <Row spread>
        {figures.map(({ label, steps }) => (
          <Labelled key={label} label={label} aria-label={`${label}, ${t("steps.count", { count: steps })}`}>
            <StepFigure steps={steps} variant="figureLarge" />
          </Labelled>
        ))}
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
