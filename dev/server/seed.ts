import { runProgram } from "@machiayumi/backend/run-program";
import { TEST_EDITOR } from "../sample-town/editors.ts";
import { seedDevDatabase } from "./seed-dev-database.ts";

await runProgram(async () => {
  await seedDevDatabase();
  console.log(`Done. The back office's test login is ${TEST_EDITOR.email}, password ${TEST_EDITOR.password}`);
});
