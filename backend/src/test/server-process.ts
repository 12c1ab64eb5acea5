import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { onTestFinished } from "vitest";

/** Runs the production entry point until the test ends. `ended` gives its exit code and its standard error. */
export function spawnServer(environment: Record<string, string>) {
  const child = spawn(process.execPath, [path.join(import.meta.dirname, "../main.ts")], {
    env: { ...process.env, PORT: "0", ...environment },
  });
  const log = createInterface(child.stdout);
  const ended = Promise.all([text(child.stderr), once(child, "exit")]).then(([stderr]) => ({
    stderr,
    code: child.exitCode,
  }));
  const stop = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return ended;
  };
  onTestFinished(async () => {
    await stop("SIGKILL");
  });
  return { log, ended, stop };
}

/** As `spawnServer`, once it listens. */
export async function startServerProcess(databaseUrl: string) {
  const { log, ended, stop } = spawnServer({ DATABASE_URL: databaseUrl, RATE_LIMIT_PER_MINUTE: "1000000" });
  const url = await new Promise<string>((resolve, reject) => {
    log.on("line", (line) => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(line);
      if (address) resolve(address[0]);
    });
    void ended.then(({ stderr }) => reject(new Error(stderr)));
  });
  return { url, stop };
}
