import { once } from "node:events";
import { text } from "node:stream/consumers";
import { spawnScript } from "@/dev/server/spawn-script";

export async function runScript(scriptPath, environment, scriptArguments = []) {
  const child = spawnScript(scriptPath, environment, scriptArguments);
  const [stdout, stderr, [exitCode, signal]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, "close"),
  ]);
  return { stdout, stderr, exitCode, signal };
}
