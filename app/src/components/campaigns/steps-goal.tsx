import { useTranslation } from "react-i18next";
import { StepFigure } from "@/components/display/figure";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";
import { Row } from "@/components/layout/row";
import { ProgressBar } from "@/components/status/progress-bar";

export function StepsGoal({ steps, goal }: { steps: number; goal: number }) {
  const { t } = useTranslation();
  const isMet = steps >= goal;
  return (
    <Panel title={t("campaigns.walkGoal", { steps: t("steps.count", { count: goal }) })}>
      <ProgressBar fraction={steps / goal} color={isMet ? "success" : "accent"} />
      <Row spread>
        <StepFigure steps={steps} />
        {isMet ? (
          <Row gap={4}>
            <Icon name="check-circle" size={22} color="success" />
            <Text variant="strong" color="success">
              {t("campaigns.achieved")}
            </Text>
          </Row>
        ) : (
          <Text color="quiet">{t("campaigns.stepsLeft", { steps: t("steps.count", { count: goal - steps }) })}</Text>
        )}
      </Row>
    </Panel>
  );
}
