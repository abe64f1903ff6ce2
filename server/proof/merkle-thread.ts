import { once } from "node:events";
import path from "node:path";
import { Worker } from "node:worker_threads";
import type { Hex } from "viem";
import type { SaltedMerkleTree } from "@/server/proof/merkle-tree";

/** A full batch takes seconds of hashing, which would block every request on the main thread. */
export async function buildMerkleTreeInThread(submissionDigests: Hex[]): Promise<SaltedMerkleTree> {
  const thread = new Worker(path.join(__dirname, "merkle-thread-entry.ts"), {
    workerData: submissionDigests,
    execArgv: ["--require", require.resolve("tsx/cjs")],
  });
  const [tree] = await once(thread, "message");
  return tree;
}
