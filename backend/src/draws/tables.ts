import "../participation/tables.ts";

declare module "../database/database.ts" {
  interface Tables {
    draws: { campaignId: string; winnerCount: number; candidateCount: number; drawnAt: Date; drawnBy: string };
    /** `entryId` is null once the walker has deleted their data. */
    drawPlaces: { campaignId: string; position: number; entryId: string | null };
  }
}
