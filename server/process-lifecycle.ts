import { describeError } from "@/server/describe-error";

/** Runs `command`. If it rejects, prints the cause without a stack trace and sets the exit code to 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(describeError(error));
    process.exitCode = 1;
  });
}

export function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.once("SIGINT", () => resolve());
    process.once("SIGTERM", () => resolve());
  });
}
