import type { Hex } from "viem";
import type { StampResponse } from "@/models/stamp-api";
import type { Queryable } from "@/server/database/create-pool";
import type { MerkleProof } from "@/server/proof/merkle-tree";

interface UnbatchedStamp {
  txRef: string;
  submissionDigest: Hex;
}

type StampRow = { txRef: string; txHash: null } | { txRef: string; txHash: Hex; chainId: string; proof: MerkleProof };

const SELECT_STAMP = `
  SELECT tx_ref AS "txRef", tx_hash AS "txHash", chain_id AS "chainId", proof
  FROM stamps LEFT JOIN batches ON batches.id = stamps.batch_id AND batches.confirmed_at IS NOT NULL`;

function toStampResponse(row: StampRow): StampResponse {
  if (row.txHash === null) {
    return { txRef: row.txRef, status: "pending" };
  }
  const { txRef, chainId, txHash, proof } = row;
  return { txRef, status: "confirmed", chainId: Number(chainId), txHash, proof };
}

/** Returns the new stamp's `txRef`, or undefined if a stamp with this `submissionDigest` exists. */
export async function insertStamp(database: Queryable, submissionDigest: Hex): Promise<string | undefined> {
  const { rows } = await database.query<{ txRef: string }>(
    `INSERT INTO stamps (submission_digest) VALUES ($1)
     ON CONFLICT (submission_digest) DO NOTHING RETURNING tx_ref AS "txRef"`,
    [submissionDigest],
  );
  return rows[0]?.txRef;
}

export async function findOrCreateStamp(database: Queryable, submissionDigest: Hex): Promise<StampResponse> {
  const txRef = await insertStamp(database, submissionDigest);
  if (txRef) {
    return { txRef, status: "pending" };
  }
  const { rows } = await database.query<StampRow>(`${SELECT_STAMP} WHERE submission_digest = $1`, [submissionDigest]);
  if (!rows[0]) {
    throw new Error("The stamp that conflicts on submission_digest no longer exists");
  }
  return toStampResponse(rows[0]);
}

export async function findStamp(database: Queryable, txRef: string): Promise<StampResponse | undefined> {
  const { rows } = await database.query<StampRow>(`${SELECT_STAMP} WHERE tx_ref = $1`, [txRef]);
  return rows[0] && toStampResponse(rows[0]);
}

export async function listUnbatchedStamps(database: Queryable, limit: number): Promise<UnbatchedStamp[]> {
  const { rows } = await database.query<UnbatchedStamp>(
    `SELECT tx_ref AS "txRef", submission_digest AS "submissionDigest"
     FROM stamps WHERE batch_id IS NULL ORDER BY created_at LIMIT $1`,
    [limit],
  );
  return rows;
}
