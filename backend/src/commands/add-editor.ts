import { text } from "node:stream/consumers";
import { parseArgs } from "node:util";
import input from "@inquirer/input";
import hiddenInput from "@inquirer/password";
import { type NewEditor, newEditorSchema, PASSWORD_MIN_LENGTH } from "@machiayumi/contract/admin/editors";
import { systemClock } from "../clock.ts";
import { openDatabase } from "../database/open-database.ts";
import { addEditor } from "../editors/accounts.ts";
import { ProblemError } from "../http/problem.ts";
import { runProgram, SetupError } from "../run-program.ts";
import { readSettings } from "../settings.ts";

// There is no --password, since every user of a computer can read a command's arguments.
const USAGE = "Run it in a terminal, or as: npm run editor:add -- --name NAME --email ADDRESS < PASSWORD_FILE";

const RULES: Record<keyof NewEditor, string> = {
  name: "The editor needs a name of up to 50 characters.",
  email: "The editor needs an email address.",
  password: `The editor needs a password of ${PASSWORD_MIN_LENGTH} to 200 characters.`,
};

function readOptions() {
  try {
    return parseArgs({ options: { name: { type: "string" }, email: { type: "string" } } }).values;
  } catch {
    throw new SetupError(USAGE);
  }
}

async function askInTerminal(given: Partial<NewEditor>): Promise<NewEditor> {
  const name = given.name ?? (await input({ message: "Name:" }));
  const email = given.email ?? (await input({ message: "Email address:" }));
  const password = await hiddenInput({ message: `Password (${PASSWORD_MIN_LENGTH} characters or more):`, mask: true });
  const repeated = await hiddenInput({ message: "Password again:", mask: true });
  if (repeated !== password) throw new SetupError("The two passwords differ, so no editor was added.");
  return { name, email, password };
}

async function readEditor(): Promise<NewEditor> {
  const options = readOptions();
  const answers = process.stdin.isTTY
    ? await askInTerminal(options)
    : { ...options, password: (await text(process.stdin)).replace(/[\r\n]+$/, "") };
  const { data, error } = newEditorSchema.safeParse(answers);
  if (error) throw new SetupError(`${RULES[newEditorSchema.keyof().parse(error.issues[0]?.path[0])]}\n${USAGE}`);
  return data;
}

await runProgram(async () => {
  const database = await openDatabase(readSettings(process.env).databaseUrl);
  try {
    const { email } = await addEditor(database, { editor: null, now: systemClock.now() }, await readEditor());
    console.log(`Added ${email}, who can now sign in at /admin.`);
  } catch (error) {
    if (error instanceof Error && error.name === "ExitPromptError") throw new SetupError("No editor was added.");
    throw error instanceof ProblemError ? new SetupError(error.message) : error;
  } finally {
    await database.destroy();
  }
});
