import type { RankingEntry } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";

export function useSpokenEntry({ rank, nickname, steps }: RankingEntry): string {
  const { t } = useTranslation();
  return [t("ranking.place", { rank }), nickname, t("steps.count", { count: steps })].join(", ");
}
