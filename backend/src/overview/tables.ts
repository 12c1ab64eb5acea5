import type { DayTotal } from "@machiayumi/contract/admin/overview";

declare module "../database/database.ts" {
  interface Tables {
    dayTotals: DayTotal;
  }
}
