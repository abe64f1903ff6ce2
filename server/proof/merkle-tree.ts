import { randomBytes } from "node:crypto";
import { StandardMerkleTree } from "@openzeppelin/merkle-tree";
import type { Hex } from "viem";
import type { ConfirmedStampResponse } from "@/models/stamp-api";

export type MerkleProof = ConfirmedStampResponse["proof"];

export interface SaltedMerkleTree {
  root: Hex;
  /** One for each submission digest, in the same order. */
  proofs: MerkleProof[];
}

type Leaf = [submissionDigest: Hex, salt: Hex];

const LEAF_ENCODING = ["bytes32", "bytes32"];

/** Without the salt, anyone who has a copy of the photo could recognize its leaf in a root or in another path. */
function createLeaf(submissionDigest: Hex): Leaf {
  return [submissionDigest, `0x${randomBytes(32).toString("hex")}`];
}

export function buildMerkleTree(submissionDigests: Hex[]): SaltedMerkleTree {
  const leaves = submissionDigests.map(createLeaf);
  const tree = StandardMerkleTree.of(leaves, LEAF_ENCODING);
  const proofs = leaves.map(([, salt], index) => ({ salt, path: tree.getProof(index) as Hex[] }));
  return { root: tree.root as Hex, proofs };
}

export function verifyMerkleProof(root: Hex, submissionDigest: Hex, { salt, path }: MerkleProof): boolean {
  return StandardMerkleTree.verify<Leaf>(root, LEAF_ENCODING, [submissionDigest, salt], path);
}
