import type { SpotCategory } from "@machiayumi/contract";
import type { GeneratedAlways } from "kysely";
import type { ListEntry } from "./spots/list-store.ts";

declare module "../database/database.ts" {
  interface Tables {
    /** Each column describes the latest copy of the list. */
    importLists: {
      id: GeneratedAlways<number>;
      fileName: string;
      category: SpotCategory;
      headerHash: string;
      importedAt: Date;
    };
    importListings: ListEntry & { listId: number };
  }
}
