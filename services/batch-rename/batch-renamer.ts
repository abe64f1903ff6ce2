import { AppError, throwIfError } from "@/models/app-error";
import type { Photo } from "@/models/photo";
import { toWallClockDate } from "@/services/imaging/capture-time";
import { expandPattern, validatePattern } from "@/services/naming/name-pattern";
import { createFolderNameAllocator, getPhotoDate, sortPhotosByTime } from "@/services/photos/photo-queries";
import type { FeatureGuard } from "@/services/tiers/entitlement-service";
import type { RecordMap } from "@/store/collection-store";
import type { Stores } from "@/store/stores";
import { normalizeDigits } from "@/utils/digits";

export interface BatchRenameRequest {
  folderId: string;
  folderName: string;
  photoIds: readonly string[];
  pattern: string;
  /** As typed. */
  startNumber: string;
}

export interface BatchRenamer {
  /** Applies exactly what planBatchRename returns, as one transaction. */
  renamePhotos(request: BatchRenameRequest): void;
}

export function validateStartNumber(startNumber: string): AppError | null {
  const isValid = /^\d{1,5}$/.test(normalizeDigits(startNumber).trim());
  return isValid
    ? null
    : new AppError("batchRename.errors.invalidStart", `startNumber "${startNumber}" is not an integer from 0 to 99999`);
}

/** Numbers the photos in capture order. */
export function planBatchRename(
  allPhotos: RecordMap<Photo>,
  request: BatchRenameRequest,
): { photo: Photo; newName: string }[] {
  const { folderId, folderName, photoIds, pattern, startNumber } = request;
  throwIfError(validatePattern(pattern) ?? validateStartNumber(startNumber));
  const firstNumber = Number(normalizeDigits(startNumber));
  const allocateName = createFolderNameAllocator(allPhotos, folderId, photoIds);
  const photos = photoIds.flatMap((id) => allPhotos.get(id) ?? []).filter((photo) => photo.folderId === folderId);
  return sortPhotosByTime(photos).map((photo, index) => {
    const values = { folderName, date: toWallClockDate(getPhotoDate(photo)), sequenceNumber: firstNumber + index };
    return { photo, newName: allocateName(expandPattern(pattern, values)) };
  });
}

export function createBatchRenamer({
  photoStore,
  entitlementService,
}: Pick<Stores, "photoStore"> & { entitlementService: FeatureGuard }): BatchRenamer {
  return {
    renamePhotos(request) {
      entitlementService.assertFeatureAccess("batchRename");
      const renames = planBatchRename(photoStore.getState(), request);
      photoStore.putRecords(renames.map(({ photo, newName }) => ({ ...photo, displayName: newName })));
    },
  };
}
