import { spawn, type ChildProcessWithoutNullStreams } from "node:child_process";
import path from "node:path";
import type { Environment } from "@/server/config";

const PROJECT_ROOT = path.resolve(__dirname, "../..");

/** Runs the TypeScript file at `scriptPath`, relative to the project root, in a Node process of its own. */
export function spawnScript(
  scriptPath: string,
  environment: Environment,
  scriptArguments: string[] = [],
): ChildProcessWithoutNullStreams {
  return spawn(process.execPath, ["--import", "tsx", scriptPath, ...scriptArguments], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...environment },
  });
}
