import fc from "fast-check";
import { range, sortBy } from "lodash-es";
import { expect, it } from "vitest";
import { createHashIndex, getHammingDistance, parseHash } from "./hash-index";

const hashArbitrary = fc.bigInt({ min: 0n, max: 2n ** 64n - 1n });
const createHash = (value) => parseHash(value.toString(16).padStart(16, "0"));
const flipBits = (value, bits) => bits.reduce((result, bit) => result ^ (1n << BigInt(bit)), value);
const countDifferentBits = (first, second) => (first ^ second).toString(2).replaceAll("0", "").length;

it("counts the bits in which two hashes differ", () => {
  fc.assert(
    fc.property(hashArbitrary, hashArbitrary, (first, second) => {
      expect(getHammingDistance(createHash(first), createHash(second))).toBe(countDifferentBits(first, second));
    }),
    { seed: 6, numRuns: 500, examples: [[0n, 2n ** 64n - 1n]] },
  );
});

it("finds the same pairs as comparing all pairs", () => {
  const cluster = fc
    .tuple(hashArbitrary, fc.array(fc.noBias(fc.subarray(range(64), { maxLength: 8 })), { minLength: 20 }))
    .map(([center, bitLists]) => [center, ...bitLists.map((bits) => flipBits(center, bits))]);
  fc.assert(
    fc.property(fc.array(cluster, { minLength: 1, maxLength: 3 }), (clusters) => {
      const values = clusters.flat();
      const hashIndex = createHashIndex();
      values.forEach((value, index) => hashIndex.add(createHash(value), index));
      const expected = values.map((value) =>
        range(values.length).filter((index) => countDifferentBits(value, values[index]) <= 6),
      );
      expect(values.map((value) => sortBy(hashIndex.findMatches(createHash(value))))).toEqual(expected);
    }),
    { seed: 6, numRuns: 100 },
  );
});
