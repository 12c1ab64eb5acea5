/** A fault that whoever ran the command can put right. Its message is one sentence that says how. */
export class SetupError extends Error {}

/** Runs an entry point. A SetupError ends it with its sentence alone, and any other error with its stack. */
export async function runProgram(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
