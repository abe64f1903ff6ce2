/** The largest Hamming distance between duplicates. The probes in `findMatches` are complete only up to this value. */
export const MAX_DUPLICATE_DISTANCE = 6;

const KEY_COUNT = 4;
const BUCKETS_PER_KEY = 0x10000;

/** A 64-bit dHash as two 32-bit halves, because every BigInt operation allocates. */
export interface PerceptualHash {
  high: number;
  low: number;
}

interface HashIndex<Value> {
  add(hash: PerceptualHash, value: Value): void;
  /** The values whose hashes are within the duplicate distance of `hash`, in no particular order. */
  findMatches(hash: PerceptualHash): Value[];
}

/** Each bucket is a linked list. Most are empty, and an interpreter tests for null faster than it iterates an array. */
interface BucketEntry<Value> extends PerceptualHash {
  value: Value;
  next: BucketEntry<Value> | null;
}

export function parseHash(hexDigits: string): PerceptualHash {
  return { high: parseInt(hexDigits.slice(0, 8), 16) | 0, low: parseInt(hexDigits.slice(8), 16) | 0 };
}

/** Sums the bits in parallel: in pairs, then nibbles, then bytes. */
function countSetBits(word: number): number {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return ((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f) % 255;
}

export function getHammingDistance(first: PerceptualHash, second: PerceptualHash): number {
  return countSetBits(first.high ^ second.high) + countSetBits(first.low ^ second.low);
}

export function areDuplicateHashes(first: PerceptualHash, second: PerceptualHash): boolean {
  return getHammingDistance(first, second) <= MAX_DUPLICATE_DISTANCE;
}

/**
 * Splits the 64 bits into four disjoint 16-bit keys. Each key takes two bits from every row of the image, because keys
 * made of whole rows would put all photos with a clear sky in one bucket.
 */
function splitIntoKeys({ high, low }: PerceptualHash): number[] {
  const first = (high & 0x33cc33cc) | (low & ~0x33cc33cc);
  const second = (low & 0x33cc33cc) | (high & ~0x33cc33cc);
  return [
    (first & 0x5555) | ((first >>> 16) & 0xaaaa),
    (first & 0xaaaa) | ((first >>> 16) & 0x5555),
    (second & 0x5555) | ((second >>> 16) & 0xaaaa),
    (second & 0xaaaa) | ((second >>> 16) & 0x5555),
  ];
}

/**
 * Multi-index hashing. Two hashes that differ in two or more bits of each of the first three keys, and at all in the
 * last, are at least 7 apart. So a duplicate is within one bit on one of the first three keys, or equal on the last.
 */
export function createHashIndex<Value>(): HashIndex<Value> {
  const buckets = Array<BucketEntry<Value> | null>(KEY_COUNT * BUCKETS_PER_KEY).fill(null);

  function add(hash: PerceptualHash, value: Value): void {
    splitIntoKeys(hash).forEach((key, keyIndex) => {
      const bucketIndex = keyIndex * BUCKETS_PER_KEY + key;
      buckets[bucketIndex] = { high: hash.high, low: hash.low, value, next: buckets[bucketIndex] ?? null };
    });
  }

  function findMatches(hash: PerceptualHash): Value[] {
    const matches = new Set<Value>();
    splitIntoKeys(hash).forEach((key, keyIndex) => {
      const { high, low } = hash;
      const bucketIndex = keyIndex * BUCKETS_PER_KEY + key;
      const maxFlipMask = keyIndex === KEY_COUNT - 1 ? 0 : 0x8000;
      // The masks are 0, for the key itself, and then each single bit.
      for (let flipMask = 0; flipMask <= maxFlipMask; flipMask = flipMask * 2 || 1) {
        for (let entry = buckets[bucketIndex ^ flipMask]; entry; entry = entry.next) {
          // Overlaying the halves gives a lower bound that rejects most entries with one count instead of two.
          const minDistance = countSetBits((high ^ entry.high) | (low ^ entry.low));
          if (minDistance <= MAX_DUPLICATE_DISTANCE && areDuplicateHashes(hash, entry)) {
            matches.add(entry.value);
          }
        }
      }
    });
    return [...matches];
  }

  return { add, findMatches };
}
