import { hash } from "node:crypto";
import type { StampProofFile } from "@/models/stamp-api";
import { assertChainId, countConfirmations, createChainClient, findReceipt } from "@/server/chain-client";
import { verifyMerkleProof } from "@/server/proof/merkle-tree";
import { computeSubmissionDigest } from "@/server/proof/submission-digest";

export interface VerifiedAnchor {
  blockNumber: bigint;
  blockTime: Date;
  confirmationCount: number;
}

/** Checks `photoBytes` and `proofFile` against the chain alone. Throws an error that names the check that failed. */
export async function verifyProof(
  photoBytes: Uint8Array,
  proofFile: StampProofFile,
  chainRpcUrl: string,
): Promise<VerifiedAnchor> {
  const { sha256, chainId, txHash, proof } = proofFile;
  const photoSha256 = hash("sha256", photoBytes);
  if (photoSha256 !== sha256) {
    throw new Error(`The photo's SHA-256 is ${photoSha256}, but the proof is for ${sha256}`);
  }

  const client = createChainClient(chainRpcUrl);
  await assertChainId(client, chainId);
  const receipt = await findReceipt(client, txHash);
  if (!receipt) {
    throw new Error(`The node at CHAIN_RPC_URL has no mined transaction ${txHash}`);
  }

  const { input: merkleRoot } = await client.getTransaction({ hash: txHash });
  if (!verifyMerkleProof(merkleRoot, computeSubmissionDigest(proofFile), proof)) {
    throw new Error(`Transaction ${txHash} does not anchor this sha256, takenAt, lat, lon and proof`);
  }

  const block = await client.getBlock({ blockHash: receipt.blockHash });
  return {
    blockNumber: receipt.blockNumber,
    blockTime: new Date(Number(block.timestamp) * 1000),
    confirmationCount: await countConfirmations(client, receipt),
  };
}
