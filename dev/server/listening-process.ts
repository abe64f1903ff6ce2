import type { ChildProcessWithoutNullStreams } from "node:child_process";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";

export interface ListeningProcess {
  url: string;
  stop: () => Promise<void>;
}

const STARTUP_TIMEOUT_MS = 45_000;
const LISTENING_PATTERN = /listening .*?(127\.0\.0\.1:\d+)/i;

/** Resolves once `child` prints the loopback address that it listens on. Rejects with its stderr if it exits first. */
export function waitUntilListening(child: ChildProcessWithoutNullStreams): Promise<ListeningProcess> {
  const errorOutput = text(child.stderr);
  const closed = new Promise((resolve) => child.once("close", resolve));
  const startupTimer = setTimeout(() => child.kill(), STARTUP_TIMEOUT_MS);

  async function stop(): Promise<void> {
    child.kill();
    await closed;
  }

  return new Promise<ListeningProcess>((resolve, reject) => {
    // The reader stays attached, because the child blocks once its stdout pipe is full.
    createInterface({ input: child.stdout }).on("line", (line) => {
      const address = LISTENING_PATTERN.exec(line)?.[1];
      if (address) {
        resolve({ url: `http://${address}`, stop });
      }
    });
    child.once("error", reject);
    child.once("close", async () => reject(new Error(`The process exited before listening. ${await errorOutput}`)));
  }).finally(() => clearTimeout(startupTimer));
}
