import { useTranslation } from "react-i18next";
import type { ColorName } from "@/constants/colors";
import type { TextVariant } from "@/constants/typography";
import { formatCount } from "@/utils/format";
import { Text } from "./text";

interface Look {
  variant?: TextVariant;
  color?: ColorName;
  unitColor?: ColorName;
}

/** A number with a smaller unit after it. */
export function Figure({
  value,
  unit,
  variant = "figure",
  color,
  unitColor = "quiet",
}: Look & { value: string; unit: string }) {
  return (
    <Text variant={variant} color={color}>
      {value}
      <Text variant={variant === "figureHuge" ? "strong" : "caption"} color={unitColor}>
        {` ${unit}`}
      </Text>
    </Text>
  );
}

export function StepFigure({ steps, ...look }: Look & { steps: number }) {
  const { t } = useTranslation();
  return <Figure value={formatCount(steps)} unit={t("steps.unit", { count: steps })} {...look} />;
}
