import type { CityDate, StepSource } from "@machiayumi/contract";

declare module "../database/database.ts" {
  interface Tables {
    dailySteps: { walkerId: string; date: CityDate; steps: number; source: StepSource };
    /** Written only by the trigger on `daily_steps`. */
    periodTotals: { walkerId: string; period: "week" | "month"; startsOn: CityDate; steps: number };
  }
}
