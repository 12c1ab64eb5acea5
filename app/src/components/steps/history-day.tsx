import { MAX_DAILY_STEPS, type DaySteps } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StepFigure } from "@/components/display/figure";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { Banner } from "@/components/status/banner";
import { estimatedKm } from "@/domain/steps/history";
import { useDateFormats } from "@/hooks/display/use-language";

export function HistoryDay({ day: { date, steps } }: { day: DaySteps }) {
  const { t } = useTranslation();
  const dates = useDateFormats();
  return (
    <View style={styles.day}>
      <Row accessible spread>
        <View>
          <Text>{dates.day(date)}</Text>
          <Text variant="caption" color="quiet">{`${t("steps.about")} ${estimatedKm(steps)} km`}</Text>
        </View>
        <StepFigure steps={steps} />
      </Row>
      {steps > MAX_DAILY_STEPS && (
        <Banner tone="caution" message={t("steps.history.refused", { limit: MAX_DAILY_STEPS })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ day: { paddingVertical: 8, gap: 8 } });
