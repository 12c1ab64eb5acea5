import type { ContentItems, ContentKind } from "@machiayumi/contract";
import type { ColumnType, Generated, GeneratedAlways } from "kysely";

/** A draft has never reached a phone. Whatever has can only be withdrawn, so that phones learn to drop it. */
export type ContentStatus = "draft" | "published" | "withdrawn";

declare module "../database/database.ts" {
  interface Tables {
    contentItems: {
      kind: ContentKind;
      id: string;
      item: ColumnType<ContentItems[ContentKind], string, string>;
      status: ContentStatus;
      /** A notice's `publishedAt`. Other kinds are visible as soon as they are published. */
      visibleFrom: Date | null;
      /** Rises with each write to this item. */
      version: Generated<number>;
      revision: number;
      updatedAt: Date;
    };
    contentRevisions: { number: GeneratedAlways<number>; token: Generated<string> };
  }
}
