/** Runs a script's main function. A failure prints its message, without a stack trace, and sets exit code 1. */
export function runScript(runMain: () => Promise<void>): void {
  runMain().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
