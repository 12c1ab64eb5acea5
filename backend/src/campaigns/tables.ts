import type { ColumnType, Generated } from "kysely";

declare module "../database/database.ts" {
  interface Tables {
    checkins: { walkerId: string; campaignId: string; spotId: string; checkedInAt: Date };
    entries: {
      id: Generated<string>;
      walkerId: string;
      campaignId: string;
      /** As "1234-5678", and unique across campaigns. */
      receipt: Generated<string>;
      /** Personal details, by the names in the campaign's `entryFormFields`. Null once they have been erased. */
      fields: ColumnType<Record<string, string> | null, string, null>;
      /** Also when the walker gave consent. */
      enteredAt: Date;
    };
  }
}
