import fc from "fast-check";
import { groupBy, uniq } from "lodash-es";
import { describe, expect, it } from "vitest";
import { createPhotoRecord } from "@/models/photo";
import { findDuplicateGroups } from "./duplicate-groups";
import { getHammingDistance, parseHash } from "./hash-index";

/** The hash has its lowest `bitCount` bits set, so a distance is the difference between two counts. */
function createPhoto(id, bitCount, fields = {}) {
  const phash = bitCount === null ? null : (2n ** BigInt(bitCount) - 1n).toString(16).padStart(16, "0");
  return createPhotoRecord({ id, phash, width: 400, height: 300, ...fields }, "2026-03-01T10:00:00Z");
}

async function findGroupIds(...photos) {
  return (await findDuplicateGroups(photos)).map((group) => group.photos.map((photo) => photo.id));
}

it("keeps the larger of a photo and its resized copy", async () => {
  const resized = createPhoto("a", 1, { width: 200, height: 150 });
  const original = createPhoto("b", 0);
  expect(await findDuplicateGroups([resized, original])).toEqual([{ keeper: original, photos: [original, resized] }]);
});

it("groups photos at distance 6", async () => {
  expect(await findGroupIds(createPhoto("a", 0), createPhoto("b", 6))).toEqual([["a", "b"]]);
});

it("does not group photos at distance 7", async () => {
  expect(await findGroupIds(createPhoto("a", 0), createPhoto("b", 7))).toEqual([]);
});

it("does not follow a chain of small differences", async () => {
  expect(await findGroupIds(createPhoto("a", 0), createPhoto("b", 5), createPhoto("c", 10))).toEqual([["a", "b"]]);
});

it("assigns a photo that duplicates two keepers to the better one", async () => {
  expect(await findGroupIds(createPhoto("a", 0), createPhoto("b", 8), createPhoto("c", 6))).toEqual([["a", "c"]]);
});

it("groups exact copies whose hashes are missing or differ", async () => {
  const fields = { sha256: "same" };
  const photos = [createPhoto("a", null, fields), createPhoto("b", 0, fields), createPhoto("c", 40, fields)];
  expect(await findGroupIds(...photos)).toEqual([["a", "b", "c"]]);
});

it("does not group photos that have not been hashed", async () => {
  expect(await findGroupIds(createPhoto("a", null), createPhoto("b", null))).toEqual([]);
});

describe("for any photos", () => {
  const photoFields = fc.record({ width: fc.constantFrom(200, 400), sha256: fc.option(fc.nat(20).map(String)) });
  const photosArbitrary = fc
    .array(fc.tuple(fc.option(fc.nat(40)), photoFields), { minLength: 8, maxLength: 25 })
    .map((entries) => entries.map(([bitCount, fields], index) => createPhoto(String(index), bitCount, fields)));
  const assertProperty = (predicate) =>
    fc.assert(fc.asyncProperty(photosArbitrary, predicate), { seed: 6, numRuns: 100 });
  const getDistance = (first, second) => getHammingDistance(parseHash(first.phash), parseHash(second.phash));
  const areExactCopies = (first, second) => first.sha256 !== null && first.sha256 === second.sha256;

  it("keeps every member that is not an exact copy within 6 of its keeper", async () => {
    await assertProperty(async (photos) => {
      for (const { keeper, photos: members } of await findDuplicateGroups(photos)) {
        const similarPhotos = members.filter((photo) => keeper.phash && photo.phash && !areExactCopies(photo, keeper));
        expect(similarPhotos.filter((photo) => getDistance(photo, keeper) > 6)).toEqual([]);
      }
    });
  });

  it("keeps exact copies together", async () => {
    await assertProperty(async (photos) => {
      const groups = await findDuplicateGroups(photos);
      const copyLists = Object.values(groupBy(photos, "sha256")).filter((list) => list.length > 1 && list[0].sha256);
      for (const copies of copyLists) {
        expect(groups.find((group) => group.photos.includes(copies[0])).photos).toEqual(expect.arrayContaining(copies));
      }
    });
  });

  it("leaves no two duplicates both ungrouped", async () => {
    await assertProperty(async (photos) => {
      const members = (await findDuplicateGroups(photos)).flatMap((group) => group.photos);
      const ungroupedPhotos = photos.filter((photo) => photo.phash && !members.includes(photo));
      for (const photo of ungroupedPhotos) {
        expect(ungroupedPhotos.filter((other) => getDistance(photo, other) <= 6)).toEqual([photo]);
      }
    });
  });

  it("puts a photo in at most one group", async () => {
    await assertProperty(async (photos) => {
      const ids = (await findGroupIds(...photos)).flat();
      expect(ids).toEqual(uniq(ids));
    });
  });

  it("lists each keeper first", async () => {
    await assertProperty(async (photos) => {
      const groups = await findDuplicateGroups(photos);
      expect(groups.map((group) => group.photos[0])).toEqual(groups.map((group) => group.keeper));
    });
  });

  it("does not depend on the input order", async () => {
    await assertProperty(async (photos) => {
      expect(await findDuplicateGroups(photos.toReversed())).toEqual(await findDuplicateGroups(photos));
    });
  });
});
