import { once } from "node:events";
import path from "node:path";
import { Worker } from "node:worker_threads";
import type { MerkleProofs } from "@/server/proof/merkle-tree";
import type { StampLeaf } from "@/server/proof/stamp-leaf";

/** A full batch takes seconds of hashing, which would block every request on the main thread. */
export async function buildMerkleProofsInThread(leaves: StampLeaf[]): Promise<MerkleProofs> {
  const thread = new Worker(path.join(__dirname, "merkle-thread-entry.ts"), {
    workerData: leaves,
    execArgv: ["--require", require.resolve("tsx/cjs")],
  });
  const [proofs] = await once(thread, "message");
  return proofs;
}
