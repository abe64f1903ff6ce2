import { groupBy, sortBy } from "lodash-es";
import { AppError } from "@/models/app-error";
import type { Photo } from "@/models/photo";
import { createNameAllocator } from "@/services/naming/photo-names";
import type { RecordMap } from "@/store/collection-store";
import { getIds } from "@/utils/get-ids";
import { memoizeByReference } from "@/utils/memoize-by-reference";
import { foldCase } from "@/utils/text";

const NO_PHOTOS: Photo[] = [];

const groupPhotosByFolder = memoizeByReference((photos: RecordMap<Photo>) =>
  groupBy([...photos.values()], (photo) => photo.folderId),
);

/** The result is unordered. */
export function getFolderPhotos(photos: RecordMap<Photo>, folderId: string): readonly Photo[] {
  const groups = groupPhotosByFolder(photos);
  return (Object.hasOwn(groups, folderId) && groups[folderId]) || NO_PHOTOS;
}

/** Omits each watermarked copy and kept version whose source is also in `photos`. */
export function excludeCopies(photos: readonly Photo[]): Photo[] {
  const photoIds = new Set(getIds(photos));
  return photos.filter((photo) => photo.sourcePhotoId === null || !photoIds.has(photo.sourcePhotoId));
}

/** The capture time, or the import time of a photo that has none. */
export function getPhotoDate(photo: Photo): string {
  return photo.takenAt ?? photo.addedAt;
}

/** Padding the numbers sorts "2" before "10". */
function createSortKey(name: string): string {
  return foldCase(name.normalize("NFKD")).replace(/\d+/g, (digits) => digits.padStart(12, "0"));
}

const getOriginalNameKey = memoizeByReference((photo: Photo) => createSortKey(photo.originalName));

function compareOriginalNames(first: Photo, second: Photo): number {
  const firstKey = getOriginalNameKey(first);
  const secondKey = getOriginalNameKey(second);
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}

/** Photos with the same time, such as undated ones from one import, sort by `originalName`, which a rename keeps. */
export function sortPhotosByTime(photos: readonly Photo[]): Photo[] {
  return photos
    .map((photo) => ({ photo, time: Date.parse(getPhotoDate(photo)) }))
    .sort((first, second) => first.time - second.time || compareOriginalNames(first.photo, second.photo))
    .map(({ photo }) => photo);
}

export function sortPhotosByName(photos: readonly Photo[]): Photo[] {
  return sortBy(photos, (photo) => createSortKey(photo.displayName));
}

/** Allocates names that are unique in a folder. The photos in `releasedPhotoIds` give their names up. */
export function createFolderNameAllocator(
  photos: RecordMap<Photo>,
  folderId: string,
  releasedPhotoIds: readonly string[] = [],
): (name: string) => string {
  const releasedIds = new Set(releasedPhotoIds);
  const otherPhotos = getFolderPhotos(photos, folderId).filter((photo) => !releasedIds.has(photo.id));
  return createNameAllocator(otherPhotos.map((photo) => photo.displayName));
}

/** Decimal degrees with a point in every language, which is the form that map apps accept. */
export function formatCoordinates({ lat, lon }: Pick<Photo, "lat" | "lon">): string | null {
  return lat === null || lon === null ? null : `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

export function requirePhoto(photos: RecordMap<Photo>, photoId: string): Photo {
  const photo = photos.get(photoId);
  if (!photo) {
    throw new AppError("photos.errors.missing", `No photo has the id ${photoId}`);
  }
  return photo;
}
