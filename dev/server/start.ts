import path from "node:path";
import { runProgram, SetupError } from "@machiayumi/backend/run-program";
import { concurrently } from "concurrently";
import { TEST_EDITOR } from "../sample-town/editors.ts";
import { choosePort, untilListening } from "./ports.ts";
import { seedDevDatabase } from "./seed-dev-database.ts";

const workspace = (name: string) => path.join(import.meta.dirname, "../..", name);

// Expo would otherwise call its own services, download a debugger and open a browser.
const EXPO_STAYS_LOCAL = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1", BROWSER: "none" };

await runProgram(async () => {
  const serverPort = await choosePort("PORT", 4000);
  const officePort = await choosePort("BACK_OFFICE_PORT", 5173);
  const previewPort = await choosePort("PREVIEW_PORT", 8081);
  const serverUrl = `http://localhost:${serverPort}`;
  await seedDevDatabase();

  const { result } = concurrently(
    [
      {
        name: "server",
        command: "node --watch --watch-preserve-output server/serve.ts",
        cwd: workspace("dev"),
        env: { PORT: serverPort },
      },
      {
        name: "back office",
        command: `vite --port ${officePort} --logLevel warn`,
        cwd: workspace("web"),
        env: { BACKEND_URL: serverUrl },
      },
      {
        name: "preview",
        command: `expo start --web --port ${previewPort}`,
        cwd: workspace("dev"),
        env: { ...EXPO_STAYS_LOCAL, EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? serverUrl },
      },
    ],
    { killOthersOn: ["failure", "success"], prefixColors: "auto", padPrefix: true },
  );

  void Promise.all([serverPort, officePort, previewPort].map(untilListening)).then(() => {
    console.log(`
Machiayumi is running. Ctrl-C stops it.

  App preview   http://localhost:${previewPort}
  Back office   http://localhost:${officePort}/admin/
    Test login  ${TEST_EDITOR.email}
    Password    ${TEST_EDITOR.password}
  Server        ${serverUrl}/openapi.json
`);
  });

  await result.catch(() => {
    throw new SetupError("One part failed, so all were stopped. Its last lines are above.");
  });
});
