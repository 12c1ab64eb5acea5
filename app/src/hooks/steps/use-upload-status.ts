import { waitingDays } from "@/domain/steps/upload-steps";
import { useToday } from "@/hooks/phone/use-today";
import { useStored } from "@/hooks/session/use-stored";
import { lastUploadAt } from "@/storage/daily-steps";

export function useUploadStatus() {
  const today = useToday();
  return useStored("daily_steps", ["uploads", today], async (sql) => ({
    lastUploadAt: await lastUploadAt(sql),
    waitingCount: (await waitingDays(sql, today)).length,
  }));
}
