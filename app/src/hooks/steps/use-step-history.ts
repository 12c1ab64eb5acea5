import { addDays, type DateRange } from "@machiayumi/contract";
import { summariseDays, type StepHistory } from "@/domain/steps/history";
import { useToday } from "@/hooks/phone/use-today";
import { useSession } from "@/hooks/session/use-session";
import { useStored } from "@/hooks/session/use-stored";
import { acceptedStepsIn, listDays } from "@/storage/daily-steps";

/** The last `dayCount` days, ending today. */
export function useStepHistory(dayCount: number): StepHistory | undefined {
  const { installedAt } = useSession();
  const today = useToday();
  const range = { from: addDays(today, 1 - dayCount), to: today };
  const stored = useStored("daily_steps", ["days", range], (sql) => listDays(sql, range));
  return stored && summariseDays(stored, range, installedAt);
}

/** The steps that count with the city in a period. */
export function useAcceptedSteps(range: DateRange): number | undefined {
  return useStored("daily_steps", ["accepted", range], (sql) => acceptedStepsIn(sql, range));
}
