export interface Image {
  contentType: string;
  width: number;
  height: number;
  bytes: Buffer;
}

declare module "../database/database.ts" {
  interface Tables {
    /** `path` is what content refers to: /images/<hash>.<extension>. */
    images: Image & { path: string; createdAt: Date };
  }
}
