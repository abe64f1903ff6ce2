import { StandardMerkleTree } from "@openzeppelin/merkle-tree";
import type { Hex } from "viem";
import type { StampLeaf } from "@/server/proof/stamp-leaf";

export interface MerkleProofs {
  root: Hex;
  /** The sibling hashes from each leaf up to the root, in the order of the leaves. */
  paths: Hex[][];
}

const LEAF_ENCODING = ["bytes32", "bytes32"];

function toLeafValues({ submissionDigest, salt }: StampLeaf): Hex[] {
  return [submissionDigest, salt];
}

export function buildMerkleProofs(leaves: StampLeaf[]): MerkleProofs {
  const tree = StandardMerkleTree.of(leaves.map(toLeafValues), LEAF_ENCODING);
  return { root: tree.root as Hex, paths: leaves.map((_, index) => tree.getProof(index) as Hex[]) };
}

export function verifyMerklePath(root: Hex, leaf: StampLeaf, path: Hex[]): boolean {
  return StandardMerkleTree.verify(root, LEAF_ENCODING, toLeafValues(leaf), path);
}
