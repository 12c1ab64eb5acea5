import { cityDateOf, dateParts } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { useDateFormats } from "@/hooks/display/use-language";
import { useToday } from "@/hooks/phone/use-today";
import type { Walk } from "@/storage/walks";

export function useDurationText(totalMinutes: number): string {
  const { t } = useTranslation();
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return hours > 0 ? t("footprints.hoursAndMinutes", { hours, minutes }) : t("footprints.minutes", { minutes });
}

/** When a walk took place. The year is named only when it is not this one. */
export function useWalkTimes({ startedAt, endedAt }: Walk) {
  const { t } = useTranslation();
  const dates = useDateFormats();
  const date = cityDateOf(startedAt);
  const isThisYear = dateParts(date).year === dateParts(useToday()).year;
  return {
    day: isThisYear ? dates.day(date) : dates.fullDay(date),
    span: t("footprints.timeSpan", { from: dates.time(startedAt), to: dates.time(endedAt) }),
  };
}
