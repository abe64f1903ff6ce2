import fc from "fast-check";
import { concat, keccak256, toHex, zeroHash } from "viem";
import { expect, test } from "vitest";
import { buildMerkleTree, verifyMerkleProof } from "@/server/proof/merkle-tree";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 25 };
const digestArbitrary = fc.uint8Array({ minLength: 32, maxLength: 32 }).map((bytes) => toHex(bytes));

// Issued proofs depend on this construction, so it is restated here without the Merkle library.
function computeDocumentedRoot(digest, { salt, path }) {
  const leafHash = keccak256(keccak256(concat([digest, salt])));
  return path.reduce((node, sibling) => keccak256(concat([node, sibling].sort())), leafHash);
}

test("every proof leads to the root by the documented construction", () => {
  fc.assert(
    fc.property(fc.array(digestArbitrary, { minLength: 1 }), (digests) => {
      const { root, proofs } = buildMerkleTree(digests);
      digests.forEach((digest, index) => expect(computeDocumentedRoot(digest, proofs[index])).toBe(root));
    }),
    PROPERTY_OPTIONS,
  );
});

test("a proof verifies its own digest and no other", () => {
  fc.assert(
    fc.property(fc.uniqueArray(digestArbitrary, { minLength: 2 }), (digests) => {
      const { root, proofs } = buildMerkleTree(digests);
      expect(digests.filter((digest) => verifyMerkleProof(root, digest, proofs[0]))).toEqual([digests[0]]);
    }),
    PROPERTY_OPTIONS,
  );
});

test("the root cannot be derived from the digests", () => {
  expect(buildMerkleTree([zeroHash]).root).not.toBe(buildMerkleTree([zeroHash]).root);
});
