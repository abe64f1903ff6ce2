import { spawn } from "node:child_process";
import { waitUntilListening, type ListeningProcess } from "@/dev/server/listening-process";
import { describeError } from "@/server/describe-error";

/** The first of anvil's pre-funded accounts. It is public knowledge: never fund it on a real chain. */
export const ANVIL_PRIVATE_KEY = "0xac0974bec39a17e36ba4a6b4d238ff944bacb478cbed5efcae784d7bf4f2ff80";
export const ANVIL_CHAIN_ID = 31_337;

function resolveAnvilCommand(): [string, ...string[]] {
  if (process.env.ANVIL_PATH) {
    return [process.env.ANVIL_PATH];
  }
  try {
    return [process.execPath, require.resolve("@foundry-rs/anvil/bin.mjs")];
  } catch (error) {
    throw new Error("@foundry-rs/anvil is not installed", { cause: error });
  }
}

/** Starts an empty local chain on a free loopback port. */
export async function startAnvil(extraArguments: string[] = []): Promise<ListeningProcess> {
  try {
    const [executable, ...launcherArguments] = resolveAnvilCommand();
    const child = spawn(executable, [...launcherArguments, "--host", "127.0.0.1", "--port", "0", ...extraArguments]);
    return await waitUntilListening(child);
  } catch (error) {
    throw new Error(
      `Cannot start anvil: ${describeError(error)}\n` +
        "Install the optional dependencies with `npm ci`, or set ANVIL_PATH to Foundry's anvil executable.",
      { cause: error },
    );
  }
}
