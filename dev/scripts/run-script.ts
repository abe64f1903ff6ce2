/** Runs a command-line script, and ends the process with a one-line message if it fails. */
export function runScript(main: () => Promise<void>): void {
  process.once("SIGTERM", () => process.exit(143));
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
