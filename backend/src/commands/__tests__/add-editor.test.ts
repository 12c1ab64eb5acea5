import { spawnSync } from "node:child_process";
import path from "node:path";
import { expect, it } from "vitest";
import { addHanako, HANAKO, trySignIn } from "../../editors/__tests__/signing-in.ts";
import { setUpBackend } from "../../test/backend.ts";

const backend = setUpBackend();

function addEditorFromScript(input, ...moreArguments) {
  const command = path.join(import.meta.dirname, "../add-editor.ts");
  return spawnSync(process.execPath, [command, "--name", HANAKO.name, "--email", HANAKO.email, ...moreArguments], {
    input,
    env: { ...process.env, DATABASE_URL: backend.settings.databaseUrl },
    encoding: "utf8",
  });
}

it("adds an editor whose password is a line on standard input", async () => {
  expect(addEditorFromScript(`${HANAKO.password}\r\n`).status).toBe(0);
  expect((await trySignIn(backend)).statusCode).toBe(200);
});

it("takes no password as an argument", () => {
  expect(addEditorFromScript("", "--password", HANAKO.password)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("< PASSWORD_FILE"),
  });
});

it("says how long a password must be", () => {
  expect(addEditorFromScript("short\n")).toMatchObject({ status: 1, stderr: expect.stringContaining("12 to 200") });
});

it("says in one sentence that the address is taken", async () => {
  await addHanako(backend);
  expect(addEditorFromScript(HANAKO.password).stderr).toBe("An editor already has that email address.\n");
});
