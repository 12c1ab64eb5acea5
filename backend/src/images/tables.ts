import type { Generated } from "kysely";

export interface Image {
  contentType: string;
  width: number;
  height: number;
  bytes: Buffer;
}

declare module "../database/database.ts" {
  interface Tables {
    images: Image & {
      /** What content refers to: /images/<hash>.<extension>. */
      path: string;
      uploadedAt: Date;
      /** An item has named it at some time. */
      wasUsed: Generated<boolean>;
    };
  }
}
