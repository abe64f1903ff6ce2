import { spawn } from "node:child_process";
import { once } from "node:events";

/** Nothing here needs Expo's online services or its downloadable developer tools. */
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

export async function runExpoCli(args: string[]): Promise<void> {
  const child = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    // Standard output is reserved for the caller's own results.
    stdio: ["ignore", process.stderr, process.stderr],
  });
  process.once("exit", () => child.kill());
  const [exitCode] = await once(child, "exit");
  if (exitCode !== 0) {
    throw new Error(`expo ${args.join(" ")} exited with code ${exitCode}`);
  }
}
