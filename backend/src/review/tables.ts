import type { CityDate } from "@machiayumi/contract";

export interface ReviewFlag {
  reason: "over_daily_limit" | "heavy_week";
  /** The refused day, or the heavy week's Monday. */
  date: CityDate;
  /** The refused count, or that of the week's highest day. */
  steps: number;
}

declare module "../database/database.ts" {
  interface Tables {
    reviewFlags: ReviewFlag & { walkerId: string; raisedAt: Date; dismissedAt: Date | null };
  }
}
