import type { Hex } from "viem";
import type { Queryable } from "@/server/database/create-pool";
import type { SaltedMerkleTree } from "@/server/proof/merkle-tree";

export interface SignedTransaction {
  chainId: number;
  nonce: number;
  hash: Hex;
  serialized: Hex;
}

interface Batch {
  id: number;
  merkleRoot: Hex;
  transaction: SignedTransaction | null;
}

export async function findUnconfirmedBatch(database: Queryable): Promise<Batch | undefined> {
  const { rows } = await database.query<Batch>(
    `SELECT id, merkle_root AS "merkleRoot",
       CASE WHEN tx_hash IS NOT NULL THEN
         json_build_object('chainId', chain_id, 'nonce', nonce, 'hash', tx_hash, 'serialized', signed_transaction)
       END AS transaction
     FROM batches WHERE confirmed_at IS NULL`,
  );
  return rows[0];
}

/** Uses the database's clock, so the interval holds across restarts and instances. */
export async function hasSignedWithin(database: Queryable, intervalMs: number): Promise<boolean> {
  const { rows } = await database.query(
    "SELECT 1 FROM batches WHERE signed_at > now() - $1 * interval '1 millisecond' LIMIT 1",
    [intervalMs],
  );
  return rows.length > 0;
}

/** `tree.proofs` is in the order of `txRefs`. One statement, so a crash leaves no partial batch. */
export async function insertBatch(database: Queryable, txRefs: string[], tree: SaltedMerkleTree): Promise<void> {
  await database.query(
    `WITH batch AS (INSERT INTO batches (merkle_root) VALUES ($1) RETURNING id)
     UPDATE stamps SET batch_id = batch.id, proof = member.proof
     FROM batch, ROWS FROM (unnest($2::uuid[]), jsonb_array_elements($3)) AS member (tx_ref, proof)
     WHERE stamps.tx_ref = member.tx_ref`,
    [tree.root, txRefs, JSON.stringify(tree.proofs)],
  );
}

export async function saveBatchTransaction(
  database: Queryable,
  batchId: number,
  transaction: SignedTransaction,
): Promise<void> {
  await database.query(
    `UPDATE batches SET chain_id = $2, nonce = $3, tx_hash = $4, signed_transaction = $5, signed_at = now()
     WHERE id = $1`,
    [batchId, transaction.chainId, transaction.nonce, transaction.hash, transaction.serialized],
  );
}

/** Keeps `signed_at`, so the next signature still waits for the batch interval. */
export async function clearBatchTransaction(database: Queryable, batchId: number): Promise<void> {
  await database.query(
    "UPDATE batches SET chain_id = NULL, nonce = NULL, tx_hash = NULL, signed_transaction = NULL WHERE id = $1",
    [batchId],
  );
}

export async function markBatchConfirmed(database: Queryable, batchId: number): Promise<void> {
  await database.query("UPDATE batches SET confirmed_at = now() WHERE id = $1", [batchId]);
}
