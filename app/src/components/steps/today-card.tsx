import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StepFigure } from "@/components/display/figure";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";
import { Row } from "@/components/layout/row";
import { estimatedKm, type StepHistory } from "@/domain/steps/history";
import { useDateFormats } from "@/hooks/display/use-language";
import { useToday } from "@/hooks/phone/use-today";
import { StepBars } from "./step-bars";

export function TodayCard({ week }: { week: StepHistory }) {
  const { t } = useTranslation();
  const dates = useDateFormats();
  const today = useToday();
  const steps = week.days.at(-1)?.steps ?? 0;
  const km = estimatedKm(steps);

  return (
    <Panel ground="hero">
      <Row gap={12} style={styles.row}>
        <View
          accessible
          aria-label={t("steps.todaySpoken", { steps: t("steps.count", { count: steps }), km })}
          style={styles.today}
        >
          <Text color="onHeroQuiet">{t("steps.todayHeading", { day: dates.day(today) })}</Text>
          <StepFigure steps={steps} variant="figureHuge" color="onHero" unitColor="onHero" />
          <Row gap={6}>
            <Icon name="map-marker-distance" size={20} color="onHeroQuiet" />
            <Text color="onHeroQuiet">
              {`${t("steps.about")} `}
              <Text variant="figure" color="onHero">
                {km}
              </Text>
              {" km"}
            </Text>
          </Row>
        </View>
        <View style={styles.week}>
          <StepBars
            days={week.days}
            height={72}
            look={{ bar: "heroBar", today: "heroAccent", label: "onHeroQuiet" }}
            showsWeekdays
            showsCounts={false}
          />
        </View>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: "wrap", alignItems: "flex-end", rowGap: 12 },
  today: { flexGrow: 2, flexShrink: 1 },
  week: { flexGrow: 1, flexBasis: 112 },
});
