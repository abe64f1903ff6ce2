import { partition } from "lodash-es";
import { AppError } from "@/models/app-error";
import { toDocumentRef } from "@/platform/file-system";
import type { Platform } from "@/platform/platform";
import type { TempFileService } from "@/services/temp-files/temp-file-service";
import type { Stores } from "@/store/stores";
import { deleteAssets } from "./delete-assets";
import type { PhotoFileService } from "./photo-file-service";

export interface PhotoDeletionService {
  /** Deletes the files and the records. If the user refuses the system prompt, it throws and changes nothing. */
  deletePhotos(photoIds: readonly string[]): Promise<void>;
  /** Removes the records and their cached copies. The photo files stay. */
  removePhotoRecords(photoIds: readonly string[]): Promise<void>;
}

interface Dependencies
  extends Pick<Platform, "fileSystem" | "photoLibrary" | "thumbnailCache">, Pick<Stores, "database" | "photoStore"> {
  photoFileService: PhotoFileService;
  tempFileService: TempFileService;
}

export function createPhotoDeletionService({
  fileSystem,
  photoLibrary,
  thumbnailCache,
  database,
  photoStore,
  photoFileService,
  tempFileService,
}: Dependencies): PhotoDeletionService {
  async function removePhotoRecords(photoIds: readonly string[]): Promise<void> {
    if (photoIds.length === 0) {
      return;
    }
    photoStore.deleteRecords(photoIds);
    await tempFileService.deleteOwnedFiles(photoIds);
    // The image library cannot evict a single entry.
    await thumbnailCache.clearThumbnails();
    await database.flushChanges();
  }

  async function deletePhotos(photoIds: readonly string[]): Promise<void> {
    const photos = photoStore.getRecords(photoIds);
    const [libraryPhotos, privatePhotos] = partition(photos, (photo) => photo.storage === "library");
    const { wasRefused, deletedAssetIds, missingAssetIds } = await deleteAssets(
      photoLibrary,
      libraryPhotos.map((photo) => photo.assetUri),
    );
    const deletedUris = new Set(wasRefused ? deletedAssetIds : [...deletedAssetIds, ...missingAssetIds]);
    try {
      for (const photo of wasRefused ? [] : privatePhotos) {
        await fileSystem.deleteFile(toDocumentRef(photo.assetUri));
        deletedUris.add(photo.assetUri);
      }
    } finally {
      await removePhotoRecords(photos.filter((photo) => deletedUris.has(photo.assetUri)).map((photo) => photo.id));
    }
    if (deletedUris.size < photos.length) {
      const code = deletedUris.size === 0 ? "photos.errors.nothingDeleted" : "photos.errors.partlyDeleted";
      throw new AppError(code, `${deletedUris.size} of ${photos.length} photos were deleted`);
    }
  }

  return {
    removePhotoRecords,
    deletePhotos: (photoIds) => photoFileService.runWithFileLock(() => deletePhotos(photoIds)),
  };
}
