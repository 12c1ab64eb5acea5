import { connectDatabase, type Database } from "@machiayumi/backend/database/database";
import type { Language } from "@machiayumi/contract";
import { devDatabaseUrl } from "@machiayumi/dev/server/databases.ts";
import { test as base } from "@playwright/test";
import { openPreview, type Preview } from "./preview.ts";

export interface Look {
  language: Language;
  phoneWidth: number;
}

export const test = base.extend<Look & { app: Preview; databaseUrl: string; database: Database }>({
  language: ["en", { option: true }],
  phoneWidth: [390, { option: true }],
  app: async ({ page, language, phoneWidth }, use) => use(await openPreview(page, language, phoneWidth)),
  databaseUrl: devDatabaseUrl(),
  async database({ databaseUrl }, use) {
    const database = connectDatabase(databaseUrl);
    await use(database);
    await database.destroy();
  },
});

export { expect } from "@playwright/test";
