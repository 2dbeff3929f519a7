/** Runs a script's `main`. A failure prints its message without a stack trace and exits with 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch(error => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
