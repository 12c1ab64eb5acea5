import { useTranslation } from "react-i18next";
import { Text } from "@/components/display/text";
import { formatCount } from "@/utils/format";

/** As "3 / 5". It turns green at the goal. */
export function Tally({ done, goal }: { done: number; goal: number }) {
  const { t } = useTranslation();
  return (
    <Text aria-label={t("campaigns.tally", { done, goal })} variant="figure" color={done >= goal ? "success" : "text"}>
      {formatCount(done)}
      <Text variant="caption" color="quiet">{` / ${formatCount(goal)}`}</Text>
    </Text>
  );
}
