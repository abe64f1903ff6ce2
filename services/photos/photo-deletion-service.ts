import { partition } from "lodash-es";
import { AppError } from "@/models/app-error";
import type { Photo } from "@/models/photo";
import { toDocumentRef } from "@/platform/file-system";
import type { Platform } from "@/platform/platform";
import type { TempFileService } from "@/services/temp-files/temp-file-service";
import type { Stores } from "@/store/stores";
import { getIds } from "@/utils/get-ids";
import { deleteAssets } from "./delete-assets";
import type { PhotoFileService } from "./photo-file-service";

interface DeletionOptions {
  /** For an earlier version of a photo that remains, whose thumbnail reveals nothing more. */
  keepThumbnails?: boolean;
}

export interface PhotoDeletionService {
  /** Deletes the files and the records. If the user refuses the system prompt, it throws and changes nothing. */
  deletePhotos(photoIds: readonly string[], options?: DeletionOptions): Promise<void>;
  /** Removes the records and their cached copies. The photo files stay. */
  removePhotoRecords(photoIds: readonly string[]): Promise<void>;
}

interface Dependencies
  extends
    Pick<Platform, "fileSystem" | "permissions" | "photoLibrary" | "thumbnailCache">,
    Pick<Stores, "database" | "photoStore"> {
  photoFileService: PhotoFileService;
  tempFileService: TempFileService;
}

export function createPhotoDeletionService({
  fileSystem,
  permissions,
  photoLibrary,
  thumbnailCache,
  database,
  photoStore,
  photoFileService,
  tempFileService,
}: Dependencies): PhotoDeletionService {
  async function removePhotoRecords(
    photoIds: readonly string[],
    { keepThumbnails }: DeletionOptions = {},
  ): Promise<void> {
    if (photoIds.length === 0) {
      return;
    }
    photoStore.deleteRecords(photoIds);
    await tempFileService.deleteOwnedFiles(photoIds);
    if (!keepThumbnails) {
      // The image library cannot evict a single entry.
      await thumbnailCache.clearThumbnails();
    }
    await database.flushChanges();
  }

  async function deletePhotos(photoIds: readonly string[], options?: DeletionOptions): Promise<void> {
    const photos = photoStore.getRecords(photoIds);
    const [libraryPhotos, privatePhotos] = partition(photos, (photo) => photo.storage === "library");
    const hasFullAccess = (await permissions.getPermission("photoLibrary")) === "granted";
    const { wasRefused, deletedAssetIds, missingAssetIds } = await deleteAssets(
      photoLibrary,
      libraryPhotos.map((photo) => photo.assetUri),
    );
    // Without full access, a missing asset may only be hidden and still be on the device.
    const deletedUris = new Set(
      hasFullAccess && !wasRefused ? [...deletedAssetIds, ...missingAssetIds] : deletedAssetIds,
    );
    const isDeleted = (photo: Photo): boolean => deletedUris.has(photo.assetUri);
    try {
      for (const photo of wasRefused ? [] : privatePhotos) {
        await fileSystem.deleteFile(toDocumentRef(photo.assetUri));
        deletedUris.add(photo.assetUri);
      }
    } finally {
      await removePhotoRecords(getIds(photos.filter(isDeleted)), options);
    }
    if (photos.every(isDeleted)) {
      return;
    }
    const message = `${deletedUris.size} of ${photos.length} photos were deleted`;
    if (deletedUris.size > 0) {
      throw new AppError("photos.errors.partlyDeleted", message);
    }
    const hasHiddenAssets = !wasRefused && missingAssetIds.length > 0;
    throw new AppError(hasHiddenAssets ? "photos.errors.missing" : "photos.errors.nothingDeleted", message);
  }

  return {
    removePhotoRecords,
    deletePhotos: (photoIds, options) => photoFileService.runWithFileLock(() => deletePhotos(photoIds, options)),
  };
}
