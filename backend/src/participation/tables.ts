import "../campaigns/tables.ts";

declare module "../database/database.ts" {
  interface Tables {
    setAsideEntries: { entryId: string };
  }
}
