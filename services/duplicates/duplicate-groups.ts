import { minBy } from "lodash-es";
import type { Photo } from "@/models/photo";
import { createTimeSlicer } from "@/utils/time-slicing";
import { areDuplicateHashes, createHashIndex, parseHash, type PerceptualHash } from "./hash-index";
import { createPhotoGroups, type PhotoGroup, sortByKeeperPriority } from "./photo-group";

/** Photos with the same bytes. Their hashes can be missing, or differ where the system's decoder has changed. */
interface ExactCopies {
  photos: Photo[];
  hashes: PerceptualHash[];
}

interface KeeperEntry {
  rank: number;
  hash: PerceptualHash;
  photos: Photo[];
}

/** Preserves the order of `photos`, within each set of copies and between the sets. */
function groupExactCopies(photos: readonly Photo[]): ExactCopies[] {
  const copiesByKey = new Map<string | Photo, ExactCopies>();
  for (const photo of photos) {
    const key = photo.sha256 ?? photo;
    const copies = copiesByKey.get(key) ?? { photos: [], hashes: [] };
    copiesByKey.set(key, copies);
    copies.photos.push(photo);
    if (photo.phash !== null) {
      copies.hashes.push(parseHash(photo.phash));
    }
  }
  return [...copiesByKey.values()];
}

/**
 * Each group lists its keeper first. In keeper order, a photo and its exact copies join the best keeper that they
 * duplicate, or else start a group. Only keepers are indexed, so a chain of small differences joins nothing, and
 * thousands of equal hashes make one index entry.
 */
export async function findDuplicateGroups(photos: readonly Photo[]): Promise<PhotoGroup[]> {
  const yieldIfSliceElapsed = createTimeSlicer();
  const keeperIndex = createHashIndex<KeeperEntry>();
  const photoLists: Photo[][] = [];
  for (const copies of groupExactCopies(sortByKeeperPriority(photos))) {
    await yieldIfSliceElapsed();
    const hash = copies.hashes[0];
    const matches = (hash ? keeperIndex.findMatches(hash) : []).filter((match) =>
      copies.hashes.every((copyHash) => areDuplicateHashes(copyHash, match.hash)),
    );
    const keeperEntry = minBy(matches, (match) => match.rank);
    if (keeperEntry) {
      keeperEntry.photos.push(...copies.photos);
      continue;
    }
    if (hash) {
      keeperIndex.add(hash, { rank: photoLists.length, hash, photos: copies.photos });
    }
    photoLists.push(copies.photos);
  }
  return createPhotoGroups(photoLists);
}
