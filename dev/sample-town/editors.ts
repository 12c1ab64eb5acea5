import type { NewEditor } from "@machiayumi/contract/admin/editors";

/** The back office's login in development and in the browser tests. A real server has no account until one is added. */
export const TEST_EDITOR: NewEditor = {
  name: "潮凪 あゆみ",
  email: "editor@shionagi.example",
  password: "walk-around-town",
};
