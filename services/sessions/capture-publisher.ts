import type { Platform } from "@/platform/platform";
import { getPhotoFileName } from "@/services/naming/file-names";
import type { PhotoFileService } from "@/services/photos/photo-file-service";
import { getPrivatePhotoFile } from "@/services/photos/photo-source";
import { findUnrecordedAsset } from "@/services/photos/unrecorded-asset";
import type { Stores } from "@/store/stores";

export interface CapturePublisher {
  /** Moves a recorded capture from private storage to the photo library. It is safe to repeat after any failure. */
  publishCapture(photoId: string, options: { isRetry: boolean }): Promise<void>;
}

interface Dependencies
  extends
    Pick<Platform, "cryptography" | "fileSystem" | "permissions" | "photoLibrary">,
    Pick<Stores, "database" | "pendingCaptureStore" | "photoStore"> {
  photoFileService: PhotoFileService;
}

export function createCapturePublisher({
  cryptography,
  fileSystem,
  permissions,
  photoLibrary,
  database,
  pendingCaptureStore,
  photoStore,
  photoFileService,
}: Dependencies): CapturePublisher {
  async function publishCapture(photoId: string, isRetry: boolean): Promise<void> {
    const photo = photoStore.getRecord(photoId);
    if (photo?.storage === "private") {
      const permission = await permissions.getPermission("photoLibrary");
      if (permission !== "granted" && permission !== "limited") {
        return;
      }
      const existingAssetId = isRetry
        ? await findUnrecordedAsset({ cryptography, photoLibrary, photoStore }, photo)
        : null;
      const assetUri =
        existingAssetId ??
        (await photoFileService.saveToLibrary(await photoFileService.readPhoto(photo), getPhotoFileName(photo)));
      photoStore.updateRecord(photoId, { storage: "library", assetUri });
    }
    // Without a record there is no proof of a second copy, so the file stays.
    if (photo) {
      await database.flushChanges();
      await fileSystem.deleteFile(getPrivatePhotoFile(photoId, "jpeg"));
    }
    pendingCaptureStore.deleteRecords([photoId]);
  }

  return {
    publishCapture: (photoId, { isRetry }) => photoFileService.runWithFileLock(() => publishCapture(photoId, isRetry)),
  };
}
