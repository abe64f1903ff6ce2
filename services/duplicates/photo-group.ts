import type { Photo } from "@/models/photo";

export interface PhotoGroup {
  keeper: Photo;
  /** At least two photos, including the keeper. */
  photos: Photo[];
}

/** Sorts the best keeper first. The id decides a full tie, so that the result does not depend on the input order. */
export function sortByKeeperPriority(photos: readonly Photo[]): Photo[] {
  const entries = photos.map((photo) => ({
    photo,
    pixelCount: photo.width * photo.height,
    time: photo.takenAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(photo.takenAt),
    copyRank: photo.sourcePhotoId === null ? 0 : 1,
    storageRank: photo.storage === "library" ? 0 : 1,
  }));
  entries.sort(
    (first, second) =>
      second.pixelCount - first.pixelCount ||
      first.time - second.time ||
      first.copyRank - second.copyRank ||
      first.storageRank - second.storageRank ||
      (first.photo.id < second.photo.id ? -1 : 1),
  );
  return entries.map(({ photo }) => photo);
}

/** Makes a group of each list that has at least two photos, and leaves their order as it is. */
export function createPhotoGroups(photoLists: readonly Photo[][]): PhotoGroup[] {
  return photoLists
    .filter((photos) => photos.length > 1)
    .flatMap((photos) => {
      const keeper = sortByKeeperPriority(photos)[0];
      return keeper ? { keeper, photos } : [];
    });
}
