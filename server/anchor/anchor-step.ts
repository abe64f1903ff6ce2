import type { Pool } from "pg";
import type { AnchorChain } from "@/server/anchor/anchor-chain";
import { runWithAdvisoryLock } from "@/server/database/advisory-lock";
import {
  clearBatchTransaction,
  findUnconfirmedBatch,
  hasSignedWithin,
  insertBatch,
  markBatchConfirmed,
  saveBatchTransaction,
  type SignedTransaction,
} from "@/server/database/batch-queries";
import type { Queryable } from "@/server/database/create-pool";
import { listUnbatchedStamps } from "@/server/database/stamp-queries";
import { buildMerkleTreeInThread } from "@/server/proof/merkle-thread";

export type AnchorStepResult = "idle" | "batched" | "signed" | "sent" | "confirmed" | "discarded";

// Arbitrary, but the same in every instance.
const ANCHOR_LOCK_KEY = 1;
const MAX_BATCH_SIZE = 10_000;

async function createBatch(database: Queryable): Promise<AnchorStepResult> {
  const stamps = await listUnbatchedStamps(database, MAX_BATCH_SIZE);
  if (stamps.length === 0) {
    return "idle";
  }
  const txRefs = stamps.map((stamp) => stamp.txRef);
  const tree = await buildMerkleTreeInThread(stamps.map((stamp) => stamp.submissionDigest));
  await insertBatch(database, txRefs, tree);
  return "batched";
}

async function advanceTransaction(
  database: Queryable,
  chain: AnchorChain,
  batchId: number,
  transaction: SignedTransaction,
): Promise<AnchorStepResult> {
  switch (await chain.getTransactionState(transaction)) {
    case "unmined":
      await chain.sendTransaction(transaction);
      return "sent";
    case "confirming":
      return "idle";
    case "confirmed":
      await markBatchConfirmed(database, batchId);
      return "confirmed";
    case "replaced":
      await clearBatchTransaction(database, batchId);
      return "discarded";
  }
}

/**
 * Performs the next step of anchoring: batch, sign, send or confirm. Each step starts from what the database holds,
 * and only a stored transaction is ever sent, so a crash or a second instance cannot cause a second transaction.
 */
export async function runAnchorStep(
  pool: Pool,
  chain: AnchorChain,
  batchIntervalMs: number,
): Promise<AnchorStepResult> {
  const result = await runWithAdvisoryLock<AnchorStepResult>(pool, ANCHOR_LOCK_KEY, async (database) => {
    const batch = await findUnconfirmedBatch(database);
    if (batch?.transaction) {
      return advanceTransaction(database, chain, batch.id, batch.transaction);
    }
    if (await hasSignedWithin(database, batchIntervalMs)) {
      return "idle";
    }
    if (!batch) {
      return createBatch(database);
    }
    await saveBatchTransaction(database, batch.id, await chain.signTransaction(batch.merkleRoot));
    return "signed";
  });
  return result ?? "idle";
}
