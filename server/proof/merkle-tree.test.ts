import fc from "fast-check";
import { concat, keccak256, toHex } from "viem";
import { expect, test } from "vitest";
import { buildMerkleProofs, verifyMerklePath } from "@/server/proof/merkle-tree";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 25 };
const bytes32Arbitrary = fc.uint8Array({ minLength: 32, maxLength: 32 }).map((bytes) => toHex(bytes));
const leafArbitrary = fc.record({ submissionDigest: bytes32Arbitrary, salt: bytes32Arbitrary });
const leavesArbitrary = fc.array(leafArbitrary, { minLength: 1, maxLength: 17 });

// Issued proofs depend on this construction, so it is restated here without the Merkle library.
function computeDocumentedRoot({ submissionDigest, salt }, path) {
  const leafHash = keccak256(keccak256(concat([submissionDigest, salt])));
  return path.reduce((node, sibling) => keccak256(concat([node, sibling].sort())), leafHash);
}

test("every path leads to the root by the documented construction", () => {
  fc.assert(
    fc.property(leavesArbitrary, (leaves) => {
      const { root, paths } = buildMerkleProofs(leaves);
      leaves.forEach((leaf, index) => expect(computeDocumentedRoot(leaf, paths[index])).toBe(root));
    }),
    PROPERTY_OPTIONS,
  );
});

test("a path verifies its own leaf and no other", () => {
  fc.assert(
    fc.property(leavesArbitrary, leafArbitrary, (leaves, otherLeaf) => {
      const { root, paths } = buildMerkleProofs(leaves);
      expect(verifyMerklePath(root, leaves[0], paths[0])).toBe(true);
      expect(verifyMerklePath(root, otherLeaf, paths[0])).toBe(false);
    }),
    PROPERTY_OPTIONS,
  );
});
